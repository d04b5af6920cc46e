import {setUpDevServer} from '../jest/devServer';
import {listDevActions} from './devActions';
import {createDevServices} from './devServices';

const devServer = setUpDevServer();

test("the weather actions select each of the dev server's scenarios", async () => {
  const {controls} = createDevServices({platformServices: {}, devServerUrl: devServer.url});
  const weatherActions = listDevActions(controls).filter(({title}) => title.startsWith('Weather'));
  const {scenarios: expectedScenarios} = await devServer.setState({});

  const selectedScenarios = [];
  for (const {run} of weatherActions) {
    selectedScenarios.push((await run()).data.scenario);
  }

  expect(selectedScenarios).toEqual(expectedScenarios);
});
