import { createExactPattern, createSearchPattern, joinTerms } from './patterns';

const ATTENDING_VERB = joinTerms(
  'attend(ing)? coming going playing participat(e|ing) joining available be_there',
);

/**
 * `answers` count only as a whole clause; `substrings` and `words` count anywhere in one. The first
 * status that matches applies, so 不参加 is read before 参加, and キャンセル待ち before キャンセル.
 */
const STATUS_TERMS = [
  {
    status: 'undecided',
    answers: '[△▲▽?❓❔] 🤔 🔺 未 仮 可能 invited possibles? possibly probably',
    substrings: `未定 保留 未回答 未返信 未確[認定] 調整中 検討 確認中 (返事|返信|回答|連絡|キャンセル)待ち 補欠
      [わ分]か(らない|りません) か不明 たぶん 多分 かも(しれ|$) 行けたら 微妙 (返事|返信|回答)[がの]?(ない|なし|まだ)
      [待暂]定 [待未][确確][认認定] 不[确確]定 [未待没]回[复覆] [未没]报名 不一定 可能[参去来不] 再[看说] 看情况 考虑
      [候替]补`,
    words: `maybes? undecided unsure not_sure tentative(ly)? tb[cd] pending unconfirmed might awaiting
      not_(yet|confirmed|registered|replied|responded) no_(reply|response|answer) to_be_confirmed
      wait(ing)?_?list(ed)? reserves? if_?need_?be don't_know unknown yet_to waiting_(on|for|to)
      ha(ve|s)n't_(heard|replied|responded|decided|confirmed)`,
  },
  {
    status: 'declined',
    answers: '[×✕✖✗✘☓❌❎xn欠否不] 👎 不[可能] いいえ ng no nope out no_thanks false',
    substrings: `(不|未|^非)[参參]加? 欠席 欠場 辞退 キャンセル(?!料|規定) 見送 無理 (行け|いけ|行き|出られ)(ない|ません|なく)
      (参加|出席)(?!.{0,3}ます|です|でかま)[ぁ-ん出来致]{0,8}(ない|ません|なし|かね|なく|[せき]ず|難し|厳し|見合わ|不可)
      (不(能|会|想|打算|方便)?|[无無没]法|没时间)([参參]加|参赛|出席|报名|来|去) (参加|来|去|打)不了 缺席 [请請]假 取消
      退出 退赛 没空`,
    words: `declined?s? absent regrets? apologies unavailable unable cancell?ed withdrawn can't cant cannot
      won't (not|non|no_longer|isn't|aren't)[-_](be_)?(${ATTENDING_VERB}|able|in) don't_think not_this_time
      (is|are|am|i'm|me|who's|definitely|dropped|pulled)_out`,
  },
  {
    status: 'attending',
    answers: '[○◯〇◎●⭕✓✔✅☑√oy出参可是来去能] 👍 はい 確定 确[认定] ok yes yep yes_please in true',
    substrings: `(?<!初|初めて)[参參]加(?![費费賞]|したい.*(が|けど)) 出席 出場 [行い][きけ]ます 参赛 [报報]名(?![费截])
      已确[认定]`,
    words: `${ATTENDING_VERB} attendees confirmed accept(ed|s)? registered in_so_far
      (is|are|am|i'm|me|who's|definitely)_in (can|will)_(play|come|make_it)`,
  },
];

export const ATTENDANCE_RULES = STATUS_TERMS.map(({ status, answers, substrings, words }) => ({
  status,
  answer: createExactPattern(answers),
  phrase: createSearchPattern(substrings, words),
}));

/** Phrases whose attendance word is about another occasion, the arrival time or the fee. */
export const UNRELATED_PHRASES = new RegExp(
  joinTerms(`(前回|次回|[上下]次)[^今这,、。]* (遅れ|遅刻|早退).{0,3}かも 時[間刻]は?未定 可能会?[晚迟]到?
    might_(be_late|leave) can'?(no)?t_(wait|stay) payment_pending`),
  'g',
);

/** An answer about one of these says nothing about the round, unless it also names the round. */
export const SIDE_EVENT = createSearchPattern(
  '懇親会 パーティ 表彰式 [二2]次会 宴会 打ち?上げ 前夜祭 食事 昼食 宿泊 前泊 送迎 車 聚餐 晚[宴餐饭] 吃饭 车',
  'dinner lunch party banquet reception meal drive carpool',
);
export const MAIN_EVENT = createSearchPattern(
  'コンペ ゴルフ プレー ラウンド 比赛 打球',
  'golf round',
);
export const ONLY = createSearchPattern('のみ だけ から参加 只 仅', 'only');

/** Attendance in an English message, but the starting tee in Japan and on a pairing sheet. */
export const COURSE_SIDE = /^(out|in)$/i;

/** Answers that end an English entry, as in "Al Green out". */
export const ANSWER_WORD = /^(yes|no|in|out|ok)$/i;

/** The characters that state attendance before or after a name in a list. */
export const ATTENDANCE_MARKS = '○◯〇◎△▲×✕✖❌⭕✅✓✔❓';

/** The cells of a poll hold either marks or words. */
export const POLL_MARK = `[${ATTENDANCE_MARKS}√✗?？]\ufe0f?`;
export const POLL_WORD = joinTerms('yes no maybe 不?参加 出席 欠席 未定 待定 请假');

/** The header of a column that holds the ticks, or the names, of one status. */
export const STATUS_HEADER = createExactPattern(
  '(不?参加|出席|欠席|未定|保留)者? 待定 请假 (not_)?(attending|coming|playing) declined maybe undecided',
);

/** Attendance words that may follow a name without a space: 山田欠席, 张三请假. */
export const ATTACHED_ATTENDANCE = new RegExp(
  joinTerms(`[はもが]?(?:不?[参參]加|欠席|出席|未定|保留) (?:不能|无法|可能|确认)参加 待定 请假 缺席
    已?报名 [来去]不了 [${ATTENDANCE_MARKS}]`),
);

const HEADING_PREFIX = joinTerms(
  `現在の? 現時点の? 本日の? 今回の? まだ ご コンペ ゴルフ 目前 已 还 确[认定] 暂 still_ who's_ definitely_`,
);
const HEADING_WORD = joinTerms(
  `[○◯〇◎△×✕⭕❌✅❓] 確定 确认 in out yes no
   ${STATUS_TERMS.map(({ substrings, words }) => `${substrings} ${words}`).join(' ')}`,
);
const HEADING_SUFFIX = joinTerms(
  `者 中 予定 確定 希望 可能? ok できる する の?[方人] メンバー 組 的 人员 球员 名单
   _(so_far|yet|players|to|from|make_it|come|play|attend|reply|respond|response|confirm)`,
);
const PERSONAL_REPLY = joinTerms("i'm_ .*(ます|ません)$");

/** A whole label that only states attendance, unlike the entry 山田 欠席 or the reply 行けます. */
export const ATTENDANCE_HEADING = new RegExp(
  `^(?!${PERSONAL_REPLY})${HEADING_PREFIX}{0,2}${HEADING_WORD}(?:[・/]${HEADING_WORD})?${HEADING_SUFFIX}{0,3}$`,
);
