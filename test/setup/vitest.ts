import { afterAll, afterEach } from 'vitest';
import { deleteTemporaryDirectories } from '../support/temporaryDirectory';
import { setTimeZone } from '../support/timeZone';

afterEach(() => setTimeZone('UTC'));
afterAll(() => deleteTemporaryDirectories());
