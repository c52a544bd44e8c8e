/* eslint-env jest */

/** A socket client whose connection the test drives with `open`, `drop` and `emit`. */
export function createFakeSocket() {
  let handlers = null;

  return {
    connect: jest.fn(nextHandlers => {
      handlers = nextHandlers;
    }),
    disconnect: jest.fn(() => {
      handlers?.onStatusChange(false);
      handlers = null;
    }),
    send: jest.fn(),

    open: () => handlers.onStatusChange(true),
    drop: () => handlers.onStatusChange(false),
    emit: events => handlers.onEvents(events),
  };
}
