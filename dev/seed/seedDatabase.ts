import { expertActions } from '../simulator/actions/experts';
import type { SimulatorContext } from '../simulator/context';
import { seedQuestionHistory } from './questionHistory';
import { seedPlatform } from './seedPlatform';
import { TEST_LOGINS } from './testLogins';

export async function seedDatabase(context: SimulatorContext): Promise<void> {
  await seedPlatform(context);

  const { history: historyLogin, ...otherLogins } = TEST_LOGINS;
  for (const login of Object.values(otherLogins)) await expertActions.createExpert.run(context, login);

  // The control page preselects the newest expert, so this one is created last.
  const { expertId } = await expertActions.createExpert.run(context, historyLogin);
  await context.deadlineMutex.runExclusive(async () => {
    await seedQuestionHistory(context, expertId);
  });
}
