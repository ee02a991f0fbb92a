import { expect, it } from 'vitest';
import { createServerUrlSchema, formatServerUrl } from './serverUrl';

const releaseSchema = createServerUrlSchema({ allowsHttp: false });

it.each([
  ['https://save.example.org', 'https://save.example.org'],
  ['save.example.org', 'https://save.example.org'],
  [' Https://Save.Example.org/ \n', 'https://save.example.org'],
  ['save.example.org:8443', 'https://save.example.org:8443'],
  ['example.org/Withal/', 'https://example.org/Withal'],
  ['192.0.2.1', 'https://192.0.2.1'],
  ['[2001:DB8::1]:8443', 'https://[2001:db8::1]:8443'],
])('parses %j to %s', (input, expectedUrl) => {
  expect(releaseSchema.parse(input)).toBe(expectedUrl);
});

it.each([
  [' ', 'required'],
  ['https://', 'invalidServerUrl'],
  ['my server', 'invalidServerUrl'],
  ['example..org', 'invalidServerUrl'],
  ['https:/example.org', 'invalidServerUrl'],
  ['ftp://example.org', 'invalidServerUrl'],
  ['example.org:65536', 'invalidServerUrl'],
  ['user:password@example.org', 'invalidServerUrl'],
  ['example.org/?page=1', 'invalidServerUrl'],
  ['example.org/#top', 'invalidServerUrl'],
  ['http://example.org', 'httpsRequired'],
])('rejects %j as %s', (input, expectedMessage) => {
  const { error } = releaseSchema.safeParse(input);

  expect(error?.issues[0].message).toBe(expectedMessage);
});

it('accepts HTTP when allowsHttp is true', () => {
  const schema = createServerUrlSchema({ allowsHttp: true });

  expect(schema.parse('http://localhost:8091')).toBe('http://localhost:8091');
});

it.each([
  ['https://example.org/withal', 'example.org/withal'],
  ['http://localhost:8091', 'http://localhost:8091'],
])('formats %s as %s', (serverUrl, expectedText) => {
  expect(formatServerUrl(serverUrl)).toBe(expectedText);
});
