import { expertActions } from '../simulator/actions/experts';
import type { SimulatorContext } from '../simulator/context';
import { seedCallHistory } from './callHistory';
import { seedChatHistory } from './chatHistory';
import { seedGroupHistory } from './groupHistory';
import { seedQuestionHistory } from './questionHistory';
import { seedPlatform } from './seedPlatform';
import { TEST_LOGINS } from './testLogins';
import { seedWalletHistory } from './walletHistory';

export async function seedDatabase(context: SimulatorContext): Promise<void> {
  await seedPlatform(context);

  const { history: historyLogin, ...otherLogins } = TEST_LOGINS;
  for (const login of Object.values(otherLogins)) await expertActions.createExpert.run(context, login);

  // Before any sign-in the control page preselects the newest expert, so this one is created last.
  const { expertId } = await expertActions.createExpert.run(context, historyLogin);
  await context.deadlineMutex.runExclusive(async () => {
    await seedQuestionHistory(context, expertId);
    await seedCallHistory(context, expertId);
    await seedChatHistory(context, expertId);
    await seedGroupHistory(context, expertId);
    await seedWalletHistory(context, expertId);
  });
}
