import { defineCaseTests } from './cases/define-case-tests';

// This file is outside test/cases, so that `npm run test:cases` runs only the selected file.
defineCaseTests('test/fixtures/cases/notification-variations.json');
