import { runInBackground } from '../backgroundTasks';
import { ensureStateLoaded } from '../loadState';
import { refreshState } from '../runMutation';
import { showToast } from '../toast';
import { eraseData } from './eraseData';

/** Bypasses `runMutation`, whose alert writes would prevent a deletion on a full disk. */
export async function deleteAllData(context) {
  await context.storage.enqueueWrite(async () => {
    await ensureStateLoaded(context);
    await eraseData(context);
  });
  runInBackground(context, context.queryClient.resetQueries());
  await refreshState(context);
  showToast(context, { message: 'All your data has been deleted' });
}
