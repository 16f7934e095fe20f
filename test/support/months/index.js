import fc from 'fast-check';
import { emptyDatabase } from '../database.js';
import { startTestServer } from '../server.js';
import actions from './actions/index.js';
import { foundClub } from './club.js';
import { commandsFor } from './commands.js';
import { clubTime } from './time.js';

const anyCommand = fc.oneof(
  ...Object.entries(actions).map(([name, action]) => ({
    weight: action.weight,
    arbitrary: commandsFor(name, action),
  })),
);

export const aMonth = mostSteps =>
  fc.commands([anyCommand], {
    maxCommands: mostSteps,
    size: 'max',
    disableReplayLog: true,
  });

/**
 * Plays a month, and if it fails tells what led to that. It gets a server of its
 * own, so that no earlier month's clock or mail fault lingers.
 */
export async function playMonth(databaseUrl, month) {
  const server = await startTestServer(databaseUrl);
  const story = [];
  try {
    await emptyDatabase(server.database);
    const { model, club } = await foundClub(server);
    await fc.asyncModelRun(() => ({ model, real: { club, story } }), month);
  } catch (cause) {
    const lines = story.map(({ time, line }) => `${clubTime(time)}  ${line}`);
    throw new Error([cause.message, ...lines].join('\n  '), { cause });
  } finally {
    await server.stop();
  }
}
