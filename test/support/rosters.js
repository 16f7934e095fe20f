import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const samplePath = language =>
  fileURLToPath(new URL(`../fixtures/roster-${language}.csv`, import.meta.url));

export const sampleRoster = language =>
  readFileSync(samplePath(language), 'utf8');

/** The body of `POST /members/import`. */
export function rosterForm(content, fields = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content]), 'roster');
  return form;
}

export const previewRoster = (caller, content, fields) =>
  caller.post('/members/import', rosterForm(content, fields));

export const importRoster = (caller, content, fields) =>
  previewRoster(caller, content, { ...fields, commit: true });
