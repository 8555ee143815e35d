export const SALT_ROADS_ISBN = '9780000000017';
export const TEHANU_ISBN = '9780689845338';
/** Valid, but in no catalogue. */
export const UNKNOWN_ISBN = '9791090636071';
