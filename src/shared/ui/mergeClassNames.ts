import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names; where two set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
