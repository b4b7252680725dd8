import { NitroSQLite, open } from 'react-native-nitro-sqlite';

const DATABASE_NAME = 'fairday.sqlite';

const openNativeConnection = () => {
  try {
    return open({ name: DATABASE_NAME });
  } catch (error) {
    if (!error.message.includes('already open')) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(DATABASE_NAME);
    return open({ name: DATABASE_NAME });
  }
};

// One per JavaScript runtime: Retry and a recreated Android activity both mount <App> again.
let nativeConnection = null;

export const openDatabase = async () => {
  nativeConnection ??= openNativeConnection();
  return {
    executeSql: (sql, parameters = []) => nativeConnection.execute(sql, parameters).rows._array,
  };
};
