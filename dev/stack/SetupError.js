/** A problem with the developer's machine. Its message is one line that states the remedy. */
class SetupError extends Error {}

module.exports = { SetupError };
