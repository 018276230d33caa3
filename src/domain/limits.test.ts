import openApi from '../../server/openapi.json';
import { TEXT_LIMITS } from './limits';
import { MAX_REPORT_SOURCE_COUNT } from './reports/sourceSelection';

const { schemas } = openApi.components;

test('every text limit equals the one in the OpenAPI file', () => {
  expect(TEXT_LIMITS).toEqual({
    inboxItemText: schemas.NewInboxItem.properties.text.maxLength,
    taskTitle: schemas.NewTask.properties.title.maxLength,
    goalTitle: schemas.NewGoal.properties.title.maxLength,
    goalNote: schemas.NewGoal.properties.note.anyOf[0]?.maxLength,
    commentBody: schemas.NewComment.properties.body.maxLength,
    contextName: schemas.NewContext.properties.name.maxLength,
    calendarKeyword: schemas.NewContext.properties.calendarKeyword.anyOf[0]?.maxLength,
    placeLabel: schemas.NewPlace.properties.label.maxLength,
    addressQuery: schemas.AddressQuery.properties.text.maxLength,
    displayName: schemas.UserUpdate.properties.displayName.maxLength,
    feedbackText: schemas.NewFeedback.properties.text.maxLength,
  });
});

test('the limit on report sources equals the one in the OpenAPI file', () => {
  expect(MAX_REPORT_SOURCE_COUNT).toBe(schemas.NewReport.properties.sourceIds.maxItems);
});
