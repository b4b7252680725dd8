import { createExactPattern, createSearchPattern, joinTerms } from './patterns';

export const HONORIFIC = joinTerms('さん さま 様 くん ちゃん 先生 女士 小姐');

/** Endings of Japanese given names, apart from the family names that share them. */
export const GIVEN_NAME = /^(?![金増益兼真眞猪神砂庄白丸尼]子$|[我安]孫子$).+[郎朗子介輔夫彦]$/;

/** A word that is too long for a Japanese family name or given name alone: 山田太郎. */
export const UNSPACED_FULL_NAME = /^[一-鿿々]{2}.{2}/;

export const POLITE_ENDING = /(します|できます|です|に変更|になりました).*/;

export const SIGN_UP_MARKER = /#?接[龙龍]|[#＃] ?group ?note/gi;

/** The sample entry of a sign-up list, a hashtag or a footnote. */
export const EXAMPLE_LINE = /^(例如?[\s:：)）]|示例|e\.g\.|example\b|[#＃]\D|※|https?:)/i;

/** An instruction such as "姓名+差点", after which a bare number is a handicap. */
export const HANDICAP_FORMAT = /(姓名|名字|氏名|名前|name).{0,5}(差点|ハンデ|handicap|hdcp|hc)/;

/** Words that occur in greetings, titles and sentences, and not in names. */
export const PROSE = createSearchPattern(
  `です ます$ ます[。!がのかね] ません ました でした ましょう ください 下さい お願い よろしく 宜しく お疲れ おつかれ
   こんにち こんばん おはよう ありがと お世話 皆[さ様] みな[さ様] 各位 以上 以下 下記 敬称略 順不同 現在 時点 について
   とおり 了解 承知 拝啓 敬具 ^記$ を(?![りる]$) コンペ ゴルフ カントリー クラブ 倶楽部 コース メンバー (?<!ク)リスト 名簿 一覧 出欠 参加
   欠席 出席 未定 状況 案内 お知らせ 連絡 集合 スタート 組み?合わ?せ 予定 締切 合計 追加 更新 今回 次回 車出 送迎 同乗
   [ァ-ー車]希望 電車 合流 遅れ 遅刻 初心者 ..[会杯]$ ^(スタンプ|写真|画像|既読)$
   大家 你好 您好 谢谢 感谢 收到 请 欢迎 名单 报名 接龙 比赛 例赛 球[队场友员] 高尔夫 俱乐部 通知 如下 截止 目前 签到 开球
   [周期][一二三四五六日末]$ 时间 地点 费用 人员 开车 [拼搭]车 自驾 吃饭 聚餐 需要 待定 合计 姓名 氏名 名前
   晚[饭到] 朋友 已[付交缴] [两二三四]位 两人
   (?<![曽曾久蘇古])我(?![妻孫那謝喜如部]) 的(?![場野]) [吗吧呢]$ [好到道去来完满齐晚早算定加打事差]了$`,
  `hi hello hey dear all everyone guys folks gents lads team thanks? cheers regards please sorry
   morning the is are was for of with from this that here here's these we i'm i'll
   your our us it if not has have and so_far see let know list roster players ^player golf(ers)? names?
   participants attendees members entries outing tournament competition society club cup tee update
   sent needs? bring paid driving (mon|tues|wednes|thurs|fri|satur|sun)day total`,
);

/** Words of English sentences that are also names, as in Minh To. */
export const FUNCTION_WORD = new RegExp(`(^| )${joinTerms('be to at on i you my me')}( |$)`);

/** Frequent characters of a Chinese message that Japanese does not use. */
export const SIMPLIFIED_CHINESE = /[请们报龙时场赛队谢单员]|待定/;

/** After one of these, a bare name is the sender's signature. */
export const CLOSING = createSearchPattern(
  '^以上 よろしく 宜しく 敬具 谢谢',
  'thanks thank_you cheers regards sincerely ^best,?$ see_you',
);

/** Words that describe a person and stand beside the name: department, role, tee, transport. */
export const PERSON_ATTRIBUTE = createExactPattern(
  `(.*(営業|総務|経理|開発|人事|製造|企画|技術|管理|事業|財務|法務|広報|業務|購買|設計|システム|販売|推進))[部課]?
   .*(销售|市场|财务|技术|研发|行政|运营|采购|工程)部? .+(課|支店|支社|営業所|商事|工業|建設|銀行|物産|公司|集团) 本社
   .*(株式会社|[(]株[)]).* 副?(社長|会長|部長|課長|幹事) 専務 常務 係長 主任 ゲスト ビジター 会員 会员 嘉宾 队长 总?经理
   [蓝白红金黑青赤](t|tee|ティー?) [男女]性? (fe)?male guest member visitor captain sales marketing finance engineering accounts
   hr legal operations .+_(inc|ltd|llc|corp)[.]? アウト 車出し可? (送迎|同乗)希望`,
);

/** Labels of event details. The text after one, or under it, is not a list of people. */
export const DETAIL_LABEL = createExactPattern(
  `(開催)?(日時|日程|日|場所) 日付 会場 コース ゴルフ場 住所 集合.* 会費 参加費 費用 プレー代 持ち物 服装 競技.* ルール 賞品 景品
   締切 備考 注意.* 連絡.* 幹事 件名 差出人 送信日時 例 .{0,2}(时间|地点|日期) 球场 地址 费用 赛制 奖[品项] 备注 联系人
   组织者 示例 例如 格式 主题 发件人 date time when where venue course location address cost fees? format
   prizes notes? dress_code (what_to_)?bring contact organi[sz]er subject from sent e[.]?g[.]? example`,
);

/** Labels before names that say nothing about attendance. */
export const PEOPLE_LABEL = createSearchPattern(
  '[0-9一二三四五六七八九十a-z][組组] メンバー 名簿 一覧 リスト 名单 人员 球员 嘉宾 ゲスト 追加 ^(氏名|お?名前|姓名|宛先|收件人|抄送)$ ^[男女][性子]?$',
  '(group|flight|team|fourball)_?[0-9a-z] players participants members guests names? roster ^(to|b?cc)$',
);

/** Words by which a sentence introduces the names below it: 欠席の方は以下です. */
export const LIST_INTRODUCTION = /以下|下記|如下|こちら|の方|[人方]$|following|people|guys/;

/** A title such as 参加者一覧 or 报名表 names the document, not the attendance of those in it. */
export const DOCUMENT_TITLE = /一覧|名簿|リスト|状況|出欠|情况|统计|表$/;

export const HANDICAP_LABEL = joinTerms(
  'ハンディキャップ ハンディ? 差[点點] \\b(?:handicap|hdcp|hcp|hc|index) ＨＤＣＰ ＨＣＰ?',
);

export const SCORE_LABEL = joinTerms(
  '平均(?:スコア|杆数?|成绩)? スコア アベレージ \\b(?:(?:average|avg|ave)[.]?(?:_score)?|score)',
);
