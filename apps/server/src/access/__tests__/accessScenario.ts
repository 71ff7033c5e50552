import type { setUpTestApi } from '../../test-utils/testApi.ts';

type TestApi = ReturnType<typeof setUpTestApi>;
export type Scenario = Awaited<ReturnType<typeof createFriendsLog>>;

async function createFriendsLog(api: TestApi, hasPhoto: boolean) {
  const [author, viewer] = await api.createTravelers(2);
  const photoUrl = hasPhoto ? await author.uploadPhoto() : undefined;
  const log = await author.createLog({ visibility: 'friends', photoUrl });
  return { api, author, viewer, log, comment: await author.createComment(log.id) };
}

async function publishAndObserveLog(scenario: Scenario) {
  const { api, author, log } = scenario;
  await author.updateLog(log.id, { visibility: 'public' });
  await (await api.createTraveler()).observeLog(log.id);
  scenario.comment = await author.createComment(log.id);
}

const LOG_TRANSITIONS = {
  private: ({ author, log }) => author.updateLog(log.id, { visibility: 'private' }),
  friends: async () => {},
  veiled: ({ author, log }) => author.updateLog(log.id, { visibility: 'public' }),
  observed: publishAndObserveLog,
  hidden: async (scenario) => {
    await publishAndObserveLog(scenario);
    await scenario.api.queryRows('update logs set hidden_at = now()');
  },
  deleted: ({ author, log }) => author.deleteLog(log.id),
} satisfies Record<string, (scenario: Scenario) => Promise<unknown>>;

/** Each relationship starts with a friendship in which the viewer saves the log. */
async function saveLogAsFriend({ author, viewer, log }: Scenario) {
  const friendship = await author.addFriend(viewer);
  await viewer.saveLog(log.id);
  return friendship;
}

const VIEWER_TRANSITIONS = {
  author: async (scenario) => {
    scenario.viewer = scenario.author;
    await scenario.viewer.saveLog(scenario.log.id);
  },
  friend: saveLogAsFriend,
  formerFriend: async (scenario) => {
    const friendship = await saveLogAsFriend(scenario);
    await scenario.author.callApi('DELETE', `/friendships/${friendship.id}`);
  },
  // A stranger never had access, so the row that the saved list filters is inserted directly.
  stranger: ({ api, viewer, log }) =>
    api.queryRows('insert into saves select $1, id from travelers where code = $2', [
      log.id,
      viewer.code,
    ]),
  blocker: async (scenario) => {
    await saveLogAsFriend(scenario);
    await scenario.viewer.createBlock({ code: scenario.author.code });
  },
  blocked: async (scenario) => {
    await saveLogAsFriend(scenario);
    await scenario.author.createBlock({ code: scenario.viewer.code });
  },
  reporter: async (scenario) => {
    await saveLogAsFriend(scenario);
    await scenario.viewer.createReport('log', scenario.log.id);
  },
} satisfies Record<string, (scenario: Scenario) => Promise<unknown>>;

export type LogKind = keyof typeof LOG_TRANSITIONS;
export type ViewerKind = keyof typeof VIEWER_TRANSITIONS;

/** Creates a log of `logKind` with a comment by its author, and a viewer who has saved it. */
export async function createScenario(
  api: TestApi,
  logKind: LogKind,
  viewerKind: ViewerKind,
  hasPhoto = false,
) {
  const scenario = await createFriendsLog(api, hasPhoto);
  await VIEWER_TRANSITIONS[viewerKind](scenario);
  await LOG_TRANSITIONS[logKind](scenario);
  return scenario;
}
