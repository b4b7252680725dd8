import { assertEntryLimit, SAMPLE_SIZE } from '../rosterLimits';
import { isInvertedName } from './parseEntries';
import { parseLine, removeMarker } from './parseLine';

/** An instruction such as 姓名+差点, after which a bare number is a handicap. */
const HANDICAP_FORMAT = /(?:姓名|名字|氏名|名前|name)(.{0,5})(?:差点|ハンデ|handicap|hdcp|hc)/i;
const INLINE_NUMBER =
  /(?<=[a-zぁ-鿿】:：][\s、,]?)(?=[①-⑳]|1\.[ぁ-鿿])|(?<=[a-zぁ-鿿])[\s,，](?=\d\d?[.．]\s?[a-zぁ-鿿])/i;

const describeList = (text, context) => {
  const format = HANDICAP_FORMAT.exec(text);
  const isInverted = line => isInvertedName(removeMarker(line.trim(), {}).body);
  return {
    ...context,
    hasHandicaps: context.hasHandicaps || format !== null,
    hasPlusSeparator: /[+＋]/.test(format?.[1]),
    hasReplyMarks: /^[\d. ]{0,5}[△▲×✕✖❌]/m.test(text),
    hasBareNumbers: /^#?[1１]\D.*\n#?[2２]\D/m.test(text),
    hasInvertedLines: text.split('\n', SAMPLE_SIZE).filter(isInverted).length > 1,
  };
};

const splitLine = (line, index) => {
  const texts = /[①-⑳]|(^\d\d?|\D1)[.．]/.test(line) ? line.split(INLINE_NUMBER) : [line];
  return texts.map(text => ({ lineNumber: index + 1, text: text.trim() }));
};

/** Reads the lines of a message, a sign-up list, a recipient line or plain names. */
export const parseList = (listText, rosterContext) => {
  const context = describeList(listText, rosterContext);
  let entryCount = 0;
  const sources = listText.split('\n').flatMap(splitLine);
  const lines = sources.map(source => {
    const line = parseLine(source.text, context);
    entryCount += line.entries?.length ?? 0;
    assertEntryLimit(entryCount);
    return { ...source, ...line };
  });
  return { layout: 'list', lines };
};
