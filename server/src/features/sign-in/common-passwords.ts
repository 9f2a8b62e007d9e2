// Load this module lazily, not the package: it is CommonJS, so in the release bundle a dynamic
// import of it has no named exports.
import { dictionary } from '@zxcvbn-ts/language-common';

export const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
