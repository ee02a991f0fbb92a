import { z } from 'zod';

// React Native's URL class neither validates nor normalizes as Node's does, so
// the address is matched against a pattern.
const HOST_NAME = /[a-z0-9-]+(?:\.[a-z0-9-]+)*/.source;
const IPV6_ADDRESS = /\[[0-9a-f:]+\]/.source;
const PORT = /(?::(\d+))?/.source;
const PATH = /(?:\/[\w.~%-]+)*/.source;
const SERVER_URL_PATTERN = new RegExp(
  `^https?://(?:${HOST_NAME}|${IPV6_ADDRESS})${PORT}${PATH}$`,
);

const MAX_PORT = 65_535;

const normalizeServerUrl = (address: string) =>
  (address.includes('://') ? address : `https://${address}`)
    .replace(/^\w+:\/\/[^/]+/, (origin) => origin.toLowerCase())
    .replace(/\/+$/, '');

const isValidServerUrl = (url: string) => {
  const match = SERVER_URL_PATTERN.exec(url);
  return match !== null && Number(match[1] ?? 0) <= MAX_PORT;
};

/**
 * Parses a typed server address to CloudLocation.serverUrl. The scheme defaults
 * to HTTPS. Issue messages are keys of the locale's `validation` section.
 */
export const createServerUrlSchema = ({
  allowsHttp,
}: {
  allowsHttp: boolean;
}): z.ZodString =>
  z
    .string()
    .trim()
    .min(1, 'required')
    .overwrite(normalizeServerUrl)
    .refine(isValidServerUrl, 'invalidServerUrl')
    .refine((url) => allowsHttp || url.startsWith('https://'), 'httpsRequired');

/** Omits the default scheme. */
export const formatServerUrl = (serverUrl: string): string =>
  serverUrl.replace(/^https:\/\//, '');
