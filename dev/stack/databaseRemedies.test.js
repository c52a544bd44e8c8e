const { getDatabaseRemedy } = require('./databaseRemedies');

const CONNECTION_FAILED =
  'connection failed: connection to server on socket "/var/run/postgresql/.s.PGSQL.5432" failed';

test.each([
  [
    'a missing role',
    `${CONNECTION_FAILED}: FATAL:  role "developer" does not exist`,
    'createuser --createdb developer',
  ],
  ['a role without CREATEDB', 'permission denied to create database', 'ALTER ROLE $USER CREATEDB'],
  ['a missing password', `${CONNECTION_FAILED}: fe_sendauth: no password supplied`, 'postgresql://user:password@'],
  ['a refused login', `${CONNECTION_FAILED}: FATAL:  Peer authentication failed for user "koban"`, 'set DATABASE_URL'],
])('names the remedy for %s', (_description, errorMessage, expectedRemedy) => {
  expect(getDatabaseRemedy(errorMessage)).toContain(expectedRemedy);
});

test('quotes the first line of any other error', () => {
  expect(getDatabaseRemedy('too many clients already\nDETAIL: 100')).toBe(
    'Check DATABASE_URL. PostgreSQL reported: too many clients already',
  );
});
