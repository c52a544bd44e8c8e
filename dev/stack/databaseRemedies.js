const START_COMMAND =
  process.platform === 'darwin' ? 'brew services start postgresql' : 'sudo service postgresql start';

/** Returns one line that says what to do about `errorMessage`, an error from libpq or PostgreSQL. */
function getDatabaseRemedy(errorMessage) {
  const missingRole = errorMessage.match(/role "(.+?)" does not exist/)?.[1];
  if (missingRole) {
    return `PostgreSQL has no role "${missingRole}": run \`sudo -u postgres createuser --createdb ${missingRole}\`.`;
  }
  if (/permission denied to create database/.test(errorMessage)) {
    return 'Your PostgreSQL role cannot create databases: run `sudo -u postgres psql -c "ALTER ROLE $USER CREATEDB"`.';
  }
  if (/authentication failed|no password supplied/.test(errorMessage)) {
    return 'PostgreSQL refused the login: set DATABASE_URL to postgresql://user:password@localhost/koban_dev.';
  }
  if (/Is the server running|connection timeout expired/.test(errorMessage)) {
    return `PostgreSQL is not running: start it with \`${START_COMMAND}\`, or set DATABASE_URL to another server.`;
  }
  return `Check DATABASE_URL. PostgreSQL reported: ${errorMessage.split('\n')[0]}`;
}

module.exports = { getDatabaseRemedy };
