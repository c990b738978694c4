import { readFileSync } from 'node:fs';
import path from 'node:path';

import { isNode, LineCounter, parseDocument } from 'yaml';

import { z } from '@/core/validation/zod';

import { attributeErrors, DataError } from './data-error';

const MAX_ISSUE_COUNT = 10;
const MAX_VALUE_LENGTH = 80;
const englishErrors = z.locales.en().localeError;

/** Refuses an encoding other than UTF-8, and evens out the differences that an editor hides. */
function readText(filePath: string): string {
  return new TextDecoder('utf-8', { fatal: true })
    .decode(readFileSync(filePath))
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00A0', ' ');
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const field = z.core.toDotPath(issue.path) || 'top level';
  if (issue.code === 'unrecognized_keys') return `${field}: ${issue.message}`;
  // The input of a discriminator's issue is the whole object, not the field that it names.
  const discriminator = issue.code === 'invalid_union' ? issue.discriminator : undefined;
  const input = discriminator === undefined ? issue.input : Object(issue.input)[discriminator];
  const value = JSON.stringify(input)?.slice(0, MAX_VALUE_LENGTH) ?? 'nothing';
  const message = issue.code === 'invalid_key' ? issue.issues[0]?.message : issue.message;
  return `${field}: ${message}; got ${value}`;
}

/** Reads and validates one file. An error names the file, the line, the field and the value. */
export function readYamlFile<Value>(
  dataDirectory: string,
  fileName: string,
  schema: z.ZodMiniType<Value>,
): Value {
  const fileLabel = `data/${fileName}`;
  const lineCounter = new LineCounter();
  const { document, content } = attributeErrors(fileLabel, () => {
    const parsed = parseDocument(readText(path.join(dataDirectory, fileName)), { lineCounter });
    if (parsed.errors[0] !== undefined) throw parsed.errors[0];
    return { document: parsed, content: parsed.toJS() };
  });

  const result = schema.safeParse(content, { reportInput: true, error: englishErrors });
  if (result.success) return result.data;

  /** A missing field has no node, so it is reported on its parent's line. */
  const findLineNumber = (fieldPath: readonly PropertyKey[]): number => {
    const node = document.getIn(fieldPath, true);
    if (isNode(node) && node.range) return lineCounter.linePos(node.range[0]).line;
    return fieldPath.length === 0 ? 1 : findLineNumber(fieldPath.slice(0, -1));
  };
  const messages = result.error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map((issue) => `${fileLabel}:${findLineNumber(issue.path)}: ${describeIssue(issue)}`);
  throw new DataError(messages.join('\n'));
}
