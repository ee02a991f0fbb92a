import sodium from 'libsodium-wrappers';
import { wrapLibsodium } from './wrapLibsodium';

export const createCryptoProvider = () => wrapLibsodium(sodium);
