import { createExactPattern, createSearchPattern, joinTerms } from './patterns';

/**
 * An `answer` counts only as a whole clause; a `phrase` counts anywhere in one. The first status
 * that matches applies, so 不参加 is read before 参加, and キャンセル待ち before キャンセル.
 */
export const ATTENDANCE_RULES = [
  {
    status: 'undecided',
    answer: createExactPattern('[△▲▽?❓❔] 🤔 🔺 未 仮 可能 invited possibles? possibly probably'),
    phrase: createSearchPattern(
      `未定 保留 未回答 未返信 未確[認定] 調整中 検討中 確認中 (返事|返信|回答|連絡|キャンセル)待ち 補欠
       [わ分]か(らない|りません) たぶん 多分 かも(しれ|$) 行けたら 微妙 (返事|返信|回答)[がの]?(ない|なし|まだ)
       待定 待确[认定] 不[确確]定 未确[认定] [未待]回复 [未没]报名 不一定 可能[参去来不] 再[看说] 看情况 考虑 [候替]补`,
      `maybes? undecided unsure not_sure tentative(ly)? tb[cd] pending unconfirmed not_confirmed
       might awaiting no_(reply|response|answer) not_(yet|replied|responded) wait(ing)?_?list(ed)?
       reserves? if_?need_?be don't_know unknown yet_to waiting_(on|for|to)
       ha(ve|s)n't_(heard|replied|responded|decided)`,
    ),
  },
  {
    status: 'declined',
    answer: createExactPattern(
      '[×✕✖✗✘☓❌❎xn欠否不] 👎 不可 いいえ ng no nope out no_thanks false',
    ),
    phrase: createSearchPattern(
      `不参 不參 欠席 欠場 辞退 キャンセル(?!料|規定) 見送 無理 (参加|出席)(不可|[はが]?難し)
       (参加|出席)[はが]?(し|でき|出来|いたし|致し)(ない|ません|かね|なく|ず) (行け|いけ|行き|出られ)(ない|ません|なく)
       (不|不能|无法|没法)(参加|参赛|出席|报名|来|去) (参加|来|去|打)不了 缺席 请假 請假 取消 退出 退赛 没空`,
      `declined?s? absent regrets? apologies unavailable unable cancell?ed withdrawn can't cant cannot
       won't (not|isn't|aren't)_(be_)?(attend(ing)?|coming|going|playing|available|able|in)
       (is|are|am|i'm|me|who's|definitely|dropped|pulled)_out`,
    ),
  },
  {
    status: 'attending',
    answer: createExactPattern(
      '[○◯〇◎●⭕✓✔✅☑√oy出参可是来去] 👍 はい 確定 确[认定] ok yes yep yes_please in true',
    ),
    phrase: createSearchPattern(
      '(?<!初|初めて|前回)[参參]加(?![費费賞]) 出席 出場 [行い][きけ]ます 参赛 [报報]名(?![费截]) 已确[认定]',
      `attend(ing|ees)? coming going playing confirmed accept(ed|s)? registered available
       (is|are|am|i'm|me|who's|definitely)_in in_so_far be_there can_(play|come|make_it)`,
    ),
  },
];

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

/** The header of a column that holds the ticks, or the names, of one status. */
export const STATUS_HEADER = createExactPattern(
  '(不?参加|出席|欠席|未定|保留)者? 待定 请假 (not_)?(attending|coming|playing) declined maybe undecided',
);

/** Attendance words that may follow a name without a space: 山田欠席, 张三请假. */
export const ATTACHED_ATTENDANCE = new RegExp(
  joinTerms(`[はもが]?(?:不?[参參]加|欠席|出席|未定|保留) (?:不能|无法|可能|确认)参加 待定 请假 缺席
    已?报名 [来去]不了 [○◯〇◎△▲×✕✖❌⭕✅✓✔❓]`),
);

const HEADING_PREFIX = joinTerms(
  "現在の? 現時点の? 本日の? 今回の? ご コンペ ゴルフ 目前 已 确[认定] 暂 still_ who's_ definitely_",
);
const HEADING_WORD = joinTerms(
  `[○◯〇◎△×✕⭕❌✅❓] 不?[参參]加 出席 欠席 未定 保留中? 辞退 確定 未回答 未返信 未確[認定] (調整|検討|確認)中 補欠
   (返事|返信|回答|連絡)待ち キャンセル(待ち)? 待定 待确[认定] 不确定 [未待]回复 [候替]补 请假 缺席 (不能|无法)参加 报名 参赛 确认
   不来 [来去]不了 in out yes no maybes? (not_)?(attending|coming|going|playing|available|sure) attendees
   (un)?confirmed accepted declined undecided unsure tentative tb[cd] pending absent apologies regrets unavailable
   can('?t|not)_(make_it|come|play|attend) no_(reply|response|answer) awaiting_(reply|response)
   wait(ing)?_?list reserves? waiting_(on|for) haven't_(heard_from|replied)`,
);
const HEADING_SUFFIX = joinTerms(
  '者 予定 確定 希望 の?方 メンバー 組 人员 球员 名单 _so_far _yet _players',
);

/** A whole label that only states attendance, unlike "山田 欠席", which is an entry. */
export const ATTENDANCE_HEADING = new RegExp(
  `^${HEADING_PREFIX}{0,2}${HEADING_WORD}(?:[・/]${HEADING_WORD})?${HEADING_SUFFIX}{0,3}$`,
);
