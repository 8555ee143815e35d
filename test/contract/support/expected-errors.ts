export const INVALID_CODE = { kind: 'rejected', status: 401, code: 'invalid_code' };
export const UNAUTHORIZED = { kind: 'rejected', status: 401, code: 'unauthorized' };
export const NOT_SHARE_OWNER = { kind: 'rejected', status: 403, code: 'not_share_owner' };
export const MEDIA_NOT_FOUND = { kind: 'rejected', status: 404, code: 'media_not_found' };
export const SHARE_NOT_FOUND = { kind: 'rejected', status: 404, code: 'share_not_found' };
export const SHARE_LIMIT_REACHED = { kind: 'rejected', status: 409, code: 'share_limit_reached' };
export const VALIDATION_FAILED = { kind: 'rejected', status: 422, code: 'validation_failed' };
