import storedDocument from '../../openapi.json';
import {createOpenApiDocument} from '../http/openApi';
import {ROUTES} from '../routes';

test('openapi.json matches the routes (update it with `npm run generate:api`)', () => {
  expect(storedDocument).toEqual(createOpenApiDocument(ROUTES));
});
