import { describe, expect, test } from 'vitest';

import { buildCommentRequest } from '../../test-utils/fixtures.ts';
import { setUpTestApi } from '../../test-utils/testApi.ts';
import { createScenario, type LogKind, type Scenario, type ViewerKind } from './accessScenario.ts';

type Access = 'own' | 'full' | 'card' | 'none';

interface Endpoint {
  name: string;
  hasPhoto?: boolean;
  getRequest(scenario: Scenario): [method: string, path: string, body?: unknown];
  /** Without access, every endpoint answers 404. */
  statuses: Record<Exclude<Access, 'none'>, number>;
  authorStatuses?: Partial<Record<LogKind, number>>;
}

const api = setUpTestApi();

const VIEWER_KINDS: ViewerKind[] = [
  'author',
  'friend',
  'formerFriend',
  'stranger',
  'blocker',
  'blocked',
  'reporter',
];

const ACCESS_TABLE: Record<LogKind, Access[]> = {
  private: ['own', 'none', 'none', 'none', 'none', 'none', 'none'],
  friends: ['own', 'full', 'none', 'none', 'none', 'none', 'none'],
  veiled: ['own', 'card', 'card', 'card', 'none', 'none', 'none'],
  observed: ['own', 'full', 'full', 'full', 'none', 'none', 'none'],
  hidden: ['own', 'none', 'none', 'none', 'none', 'none', 'none'],
  deleted: ['none', 'none', 'none', 'none', 'none', 'none', 'none'],
};

const ENDPOINTS: Endpoint[] = [
  {
    name: 'getLog',
    getRequest: ({ log }) => ['GET', `/logs/${log.id}`],
    statuses: { own: 200, full: 200, card: 200 },
  },
  {
    name: 'getPhoto',
    hasPhoto: true,
    getRequest: ({ log }) => ['GET', log.photoUrl],
    statuses: { own: 200, full: 200, card: 404 },
  },
  {
    name: 'listComments',
    getRequest: ({ log }) => ['GET', `/logs/${log.id}/comments`],
    statuses: { own: 200, full: 200, card: 404 },
  },
  {
    name: 'observeLog',
    getRequest: ({ log }) => ['POST', `/logs/${log.id}/observe`],
    statuses: { own: 200, full: 200, card: 200 },
  },
  {
    name: 'likeLog',
    getRequest: ({ log }) => ['PUT', `/logs/${log.id}/like`],
    statuses: { own: 403, full: 204, card: 409 },
  },
  {
    name: 'saveLog',
    getRequest: ({ log }) => ['PUT', `/logs/${log.id}/save`],
    statuses: { own: 204, full: 204, card: 409 },
  },
  {
    name: 'createComment',
    getRequest: ({ log }) => ['POST', `/logs/${log.id}/comments`, buildCommentRequest()],
    statuses: { own: 201, full: 201, card: 409 },
    authorStatuses: { private: 409, veiled: 409, hidden: 409 },
  },
  {
    name: 'deleteComment',
    getRequest: ({ comment }) => ['DELETE', `/comments/${comment.id}`],
    statuses: { own: 204, full: 403, card: 404 },
  },
  {
    name: 'updateLog',
    getRequest: ({ log }) => ['PATCH', `/logs/${log.id}`, { visibility: 'private' }],
    statuses: { own: 200, full: 403, card: 403 },
  },
  {
    name: 'deleteLog',
    getRequest: ({ log }) => ['DELETE', `/logs/${log.id}`],
    statuses: { own: 204, full: 403, card: 403 },
  },
  {
    name: 'createReport on the log',
    getRequest: ({ log }) => ['POST', '/reports', buildReportRequest('log', log.id)],
    statuses: { own: 403, full: 204, card: 409 },
  },
  {
    name: 'createReport on a comment',
    getRequest: ({ comment }) => ['POST', '/reports', buildReportRequest('comment', comment.id)],
    statuses: { own: 403, full: 204, card: 404 },
  },
  {
    name: 'createBlock by logId',
    getRequest: ({ log }) => ['POST', '/blocks', { logId: log.id }],
    statuses: { own: 403, full: 204, card: 204 },
  },
  {
    name: 'createBlock by commentId',
    getRequest: ({ comment }) => ['POST', '/blocks', { commentId: comment.id }],
    statuses: { own: 403, full: 204, card: 404 },
  },
];

function buildReportRequest(targetType: string, targetId: string) {
  return { targetType, targetId, reason: 'spam' };
}

const CELLS = Object.entries(ACCESS_TABLE).flatMap(([logKind, row]) =>
  row.map((access, index) => ({
    logKind: logKind as LogKind,
    viewerKind: VIEWER_KINDS[index],
    access,
  })),
);

describe.each(CELLS)('$logKind log, $viewerKind: $access', ({ logKind, viewerKind, access }) => {
  test.each(ENDPOINTS)('$name answers with the status of that access', async (endpoint) => {
    const scenario = await createScenario(api, logKind, viewerKind, endpoint.hasPhoto);
    const authorStatus = viewerKind === 'author' ? endpoint.authorStatuses?.[logKind] : undefined;

    const response = await scenario.viewer.sendRequest(...endpoint.getRequest(scenario));

    expect(response.status).toBe(authorStatus ?? { ...endpoint.statuses, none: 404 }[access]);
  });

  test('the detail and the lists reveal what that access allows', async () => {
    const { viewer, log } = await createScenario(api, logKind, viewerKind);

    const responses = await Promise.all(
      [`/logs/${log.id}`, '/feed', '/records/saved', '/records/mine'].map((path) =>
        viewer.sendRequest('GET', path),
      ),
    );

    const revealedFields = responses.map(({ bytes }) =>
      ['text', 'id'].find((field) => bytes.includes(log[field])),
    );
    expect(revealedFields).toEqual(
      {
        own: ['text', undefined, 'text', 'text'],
        full: ['text', 'text', 'text', undefined],
        card: ['id', 'id', undefined, undefined],
        none: [undefined, undefined, undefined, undefined],
      }[access],
    );
  });
});

test('answers an inaccessible log exactly like a missing one', async () => {
  const { viewer, log } = await createScenario(api, 'private', 'stranger');

  const inaccessible = await viewer.sendRequest('GET', `/logs/${log.id}`);
  const missing = await viewer.sendRequest('GET', `/logs/${crypto.randomUUID()}`);

  expect(inaccessible.body).toEqual(missing.body);
});
