import { assertControlsAreAccessible } from './accessibilityCheck';

afterEach(assertControlsAreAccessible);
