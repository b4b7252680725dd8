const JAPANESE_GREETING = /^お世話になっております。$/m;

/** In Japanese the sender's name follows the greeting. Adds it, unless `opening` already has it. */
export const introduceOrganizer = (opening, { organizerName }) => {
  if (opening === null || organizerName === null) {
    return opening;
  }
  const [familyName] = organizerName.split(/\s/);
  return opening.includes(familyName) || opening.includes('幹事の')
    ? opening
    : opening.replace(JAPANESE_GREETING, greeting => `${greeting}幹事の${organizerName}です。`);
};
