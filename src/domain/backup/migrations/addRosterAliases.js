export const addRosterAliases = data => ({ ...data, rosterAliases: [] });
