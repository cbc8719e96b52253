// On Node 20, neither tsx nor Vitest extends its TypeScript loader to worker threads, so uncompiled source enters
// the thread through this file. The build does not copy it: dist/ has the compiled worker.ts under this name.
import { register } from 'tsx/esm/api';

register();

export const { runTask } = await import('./worker.ts');
