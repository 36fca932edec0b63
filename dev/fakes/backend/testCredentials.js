export const TEST_EMAIL = 'advocate@example.com';

/** The in-memory server accepts this code for any address that has requested one. */
export const TEST_CODE = '246810';

/** A firm licence that the in-memory server has from the start. */
export const TEST_LICENCE_KEY = '7K2MD-QX4TB-NW6RA-3FHZC';
