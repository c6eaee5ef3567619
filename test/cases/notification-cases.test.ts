import { defineCaseTests } from './define-case-tests';

defineCaseTests(process.env.CASES_FILE || 'test/fixtures/cases/notifications.json');
