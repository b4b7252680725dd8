import { createExactPattern, createSearchPattern } from './patterns';

export const SCORE = createSearchPattern(
  'スコア 平均 アベレージ 成绩 杆数',
  'scores? average avg ave',
);

export const SCRATCH = createExactPattern('scratch scr スクラッチ');

/** Headers about somebody or something other than the participant in this competition. */
export const UNRELATED_HEADER = createSearchPattern(
  `緊急 紹介者 前回 昨年 去年 ^旧 入金 支払 集金 [費费] 回数 人数 理由 締切 紧急 推荐人 上[次届] 次数 付款
   ^(性[別别]|年[齢龄]|所属)$`,
  `emergency previous prev old last_(year|time) paid payment fees? how_many number_of reason fax
   ^(gender|age)$`,
);

/** The first rule whose `pattern` matches a header, and whose `exception` does not, applies. */
export const HEADER_RULES = [
  {
    meaning: 'timestamp',
    pattern: createSearchPattern(
      'タイムスタンプ (回答|送信|申込|登録)日時 完了時刻 时间戳 (提交|答卷|填写|报名)时间',
      'time_?stamp submitted submission_(date|time) completion_time',
    ),
  },
  {
    meaning: 'familyReading',
    pattern:
      /^(セイ|せい)$|^(姓|名字|苗字)\W?(カナ|かな|フリガナ|ふりがな|よみ)|(カナ|ガナ|がな)\W?(姓|セイ|せい)\W?$/,
  },
  {
    meaning: 'givenReading',
    pattern:
      /^(メイ|めい)$|^名\W?(カナ|かな|フリガナ|ふりがな|よみ)|(カナ|ガナ|がな)\W?(名|メイ|めい)\W?$/,
  },
  {
    meaning: 'reading',
    pattern: createSearchPattern(
      'フリガナ ふりがな ひらがな 仮名 カナ かな(?![いり]) よみ ヨミ 読み ローマ字 拼音 读音',
      'reading furigana kana pinyin phonetic pronunciation',
    ),
  },
  {
    meaning: 'email',
    pattern: createSearchPattern(
      'メール メアド アドレス 邮箱 邮件 郵箱 郵件 电邮',
      '(e.?)?mail(address|s)?',
    ),
    exception: createSearchPattern('配信 送信済 送付', 'sent opt consent'),
  },
  {
    meaning: 'phone',
    pattern: createSearchPattern(
      '電話 携帯 ケータイ 电话 手机 手機',
      '(tele|cell)?phone(number)? tel mobile mob cell',
    ),
  },
  {
    meaning: 'handicap',
    pattern: createSearchPattern(
      'ハンデ 差点 差點 ^index$ ^h.?i.?$',
      "handicap(index)? hdcp hdcap hdc hcp h['/.]?c h['/]?cap whs",
    ),
    exception: createSearchPattern('有無 証明', 'id course playing low'),
  },
  {
    meaning: 'familyName',
    pattern: createSearchPattern(
      '^姓氏?($|[(]) [(]姓[)] 苗字',
      'last_?name surname family_?name ^last$ name_?[(]last[)]',
    ),
    exception: /first|given/,
  },
  {
    meaning: 'givenName',
    pattern: createSearchPattern(
      '^名($|[(]) [(]名[)] 下の名前',
      'first_?name forename given_?name ^first$ name_?[(]first[)]',
    ),
    exception: /last|surname|family/,
  },
  {
    meaning: 'name',
    pattern: createSearchPattern(
      `氏名 名前 なまえ 姓名 名字 芳名 フルネーム 中文名 怎么称呼
       ^ご?(参加者|出席者|回答者|申込者|代表者|同伴者|選手|メンバー|プレー?イ?ヤー)名?.?[0-9a-d]?$ (会員|社員)名$
       ^(参赛)?(球员|球友|选手|队员|成员|人员|参赛者|报名人|参与者)(名称|名单)?[0-9a-d一二三四]?$`,
      '(full|player)?names? ^(player|golfer|participant|attendee|invitee|captain)s?_?#?[0-9a-d]?$',
    ),
    exception: createSearchPattern(
      '^(会社|部署|チーム|公司|球队)の?(名前|名字)',
      "(company|team|club|course|event|group|user|file|tee|guest's|partner's)_name name_of_(your|the)",
    ),
  },
  {
    meaning: 'attendance',
    pattern: createSearchPattern(
      `出欠 出・欠 [参參]加 参否 出席 ご都合 报名 参赛 是否(参与|到场) 能来
       ^(回答|返事|返信|可否|状態|状況|状态|回复|ステータス|コンペ|ゴルフ|プレー|打球|golf)$`,
      `attend(ing|ance)? rsvp ^(status|response|reply|answer)$ com(e|ing) going playing$ play join(ing)?
       availab(le|ility) confirmed make_it in/out participat(e|ing|ion)`,
    ),
    exception: createSearchPattern('一覧 名簿 リスト 名单 区分 番号 编号 賞', 'with tees?'),
  },
];

/** Headers that hold the name only in a table with no better name column. */
export const FALLBACK_NAME_HEADER = createExactPattern(
  `ニックネーム 表示名 会員 会员 (微信|群)?昵称 微信名 名称 提交[者人] 填写[者人] nickname members? guests? who person
   (氏名|お?名前)[(].+[)]`,
);

/** 名字 is the family name in Japanese and the full or given name in Chinese. */
export const AMBIGUOUS_NAME_HEADER = /^名字$/;
export const CONTACT_HEADER = createSearchPattern(
  '連絡先 联系',
  'contact whatsapp reach (^|best_|your_)number$',
);
export const MOBILE_HEADER = createSearchPattern('携帯 ケータイ 手机 手機', 'mobile cell');
export const QUESTION_HEADER = /\byour?\b|ますか|ください|您|请/;

export const POLL_DATE_HEADER = createExactPattern(
  '日程 日時 日付 日にち 候補日?程? 日程候補 日期 时间 dates?',
);
/** A poll's option that is not a full date: 15日(土), 第1候補, Sat 15. */
export const POLL_OPTION = /^\d{1,2}[日号]|候補.?\d|\d候補|^option \d|^(sat|sun)(urday|day)?\b/;
export const COMMENT_HEADER = createExactPattern(
  'コメント 備考 メモ ひとこと 备注 留言 评论 comments? notes? remarks?',
);

export const TOTAL_LABEL = new RegExp(
  '^(.{0,5}(合計|小計|総計|合计|小计|总计|共计|人数|者[数計])|[計计共]|集計|以上|平均[a-zァ-ー]*|((grand |sub)?totals?|average|number of)( [a-z]+)?|(head ?)?count|sum)($|[ :(]*\\d|[:(])',
);

export const BLANK_VALUE = createExactPattern(
  `[-‐–—―ー−/?.*・]* なし 無し? ナシ 特になし ありません ない(です)? 不明 未定 未登録 未取得 未確認 空き?
   持って(い?ない|い?ません) 无 没有 暂无 未知 [(]空[)] #?n/?a no none nil null nh unknown tb[acd] anonymous`,
);

/** Cells of the tallies and footnotes under a table, which can fall in the name column. */
export const TALLY_CELL = createExactPattern(
  `[0-9.,]+_?(名|人|組|组|players|people)? (不?参加|出席|欠席|待定|请假)者?:?([0-9]+[名人]?)? [○◯〇◎△×](の?数)? ※.*
   [男女]性? attending declined undecided yes maybe コメント 備考 备注 comments? notes?`,
);
