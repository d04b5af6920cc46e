// What a real phone keeps outside the app, such as a permission or a purchase, survives a reload
// in a database of its own.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export function createDevStorage() {
  const storage = createAsyncStorage('dryline-dev');
  return {
    readValue: async key => JSON.parse(await storage.getItem(key)),
    writeValue: (key, value) => storage.setItem(key, JSON.stringify(value)),
  };
}
