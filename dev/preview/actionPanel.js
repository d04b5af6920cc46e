import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// A browser has no pull to refresh, which is how a phone picks up another weather scenario.
async function reloadWithoutForecasts() {
  const storage = createAsyncStorage('dryline');
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith('forecast:')));
  window.location.reload();
}

/** Adds one button for each of `devActions` to the side panel in `panelDocument`. */
export function renderActionPanel(panelDocument, devActions) {
  const status = panelDocument.getElementById('dev-status');
  const actions = [...devActions, {title: 'App: reload and refetch', run: reloadWithoutForecasts}];

  const buttons = actions.map(({title, run}) => {
    const button = panelDocument.createElement('button');
    button.textContent = title;
    button.addEventListener('click', async () => {
      try {
        await run();
        status.textContent = `Done. ${title}`;
      } catch (error) {
        status.textContent = `Failed. ${error.message}`;
      }
    });
    return button;
  });
  panelDocument.getElementById('dev-actions').replaceChildren(...buttons);
}
