export const NO_CONTENT = { status: 204 };

export function createResponse(data, status = 200) {
  return { status, data };
}

export function createRefusal(status, code, message) {
  return { status, data: { code, message } };
}
