export const DATA_SERVER_MODES = [
  'valid',
  'new-operation',
  'retimed',
  'server-error',
  'hang',
  'slow',
  'truncated',
  'html',
] as const;

export type DataServerMode = (typeof DATA_SERVER_MODES)[number];

export const DATA_SERVER_MODE_LABELS: Readonly<Record<DataServerMode, string>> = {
  valid: 'Valid',
  'new-operation': 'New special operation',
  retimed: 'Retimed timetable',
  'server-error': 'HTTP 500',
  hang: 'Hang',
  slow: 'Slow response',
  truncated: 'Truncated JSON',
  html: 'HTML with status 200',
};
