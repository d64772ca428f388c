import { isNativeError } from 'node:util/types';

const NETWORK_ERROR_CODE = /^(ECONN\w+|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
/** SQLSTATE classes: connection, authorisation, unknown database, resources and operator intervention. */
const UNAVAILABLE_SQL_STATE = /^(08|28|3D|53|57)\w{3}$/;
/** pg raises these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout (exceeded|expired)|Query read timeout|Client .* is not queryable)/;
const UNIQUE_VIOLATION_SQL_STATE = '23505';

/** Drizzle wraps the driver's error as `cause`. */
function getDriverError(error: unknown): { code?: string; message?: string } {
  if (!isNativeError(error)) return {};
  return error.cause ? getDriverError(error.cause) : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', message = '' } = getDriverError(error);
  return (
    NETWORK_ERROR_CODE.test(code) ||
    UNAVAILABLE_SQL_STATE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(message)
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return getDriverError(error).code === UNIQUE_VIOLATION_SQL_STATE;
}
