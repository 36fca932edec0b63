import AsyncStorage from '@react-native-async-storage/async-storage';

export function createSettings() {
  return {
    get: async key => JSON.parse(await AsyncStorage.getItem(key)),
    async set(key, value) {
      await AsyncStorage.setItem(key, JSON.stringify(value));
    },
    async remove(key) {
      await AsyncStorage.removeItem(key);
    },
  };
}
