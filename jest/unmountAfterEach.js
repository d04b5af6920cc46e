// The library's own cleanup yields to the event loop before it unmounts. A timer or a response
// that is due by then would render outside act().
import '@testing-library/react-native/dont-cleanup-after-each';
import {cleanupAsync} from '@testing-library/react-native/pure';

afterEach(cleanupAsync);
