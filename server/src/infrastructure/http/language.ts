import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { Language } from '../../locales/language.js';

export function getRequestLanguage(request: FastifyRequest): Language {
  return new Negotiator(request.raw).language(['en', 'sk']) === 'sk' ? 'sk' : 'en';
}
