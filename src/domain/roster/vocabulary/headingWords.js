/** Words that accompany a reply in a heading, as in "Confirmed so far (12)". */
export const HEADING_FILLERS = `0, so far, yet, still, who's, those, the, following, are, list, from
  currently, vote, votes, 票, %
  者, 名, 人, 位, 中, 計, 共, 方, の, は, ご, する, できる, 予定, 現在, 現時点, 本日, 今回, まだ, 以下
  下記, 通り, とおり, です, 敬称略, 順不同, コンペ, ゴルフ, 目前, 本次, 已, 还, 暂, 的, 为, 如下, ■, ◆, ★, #, ⛳`;

/** Headings above names that say nothing about attendance. */
export const PEOPLE_WORDS = `players, golfers, people, participants, names, roster, entries, メンバー, 名单
  名單, 人员, 人員, 球员, 球友, name, 氏名, 名前, 姓名, to, cc, bcc, 宛先, 收件人, 抄送`;

export const PICKUP_HEADINGS = `need a lift, needs a lift, need a ride, needs a ride, needs pickup
  送迎希望, 同乗希望, 需要接送, 需接送, 需要搭车`;

/** Labels of event details. The text after one is not a list of people. */
export const DETAIL_LABELS = `date, time, when, where, venue, course, location, address, cost, price, fee
  fees, format, prizes, note, notes, details, dress code, bring, what to bring, contact, organiser
  organizer, subject, from, sent, eg, e.g., example, meeting, meet, first tee, deadline, total, tel
  phone, mobile, email, e-mail, rules, agenda, schedule, please reply by
  開催, 日時, 日程, 日, 日付, 場所, 会場, コース, ゴルフ場, 住所, 集合, 時間, トップ, スタート, 会費, 参加費, 費用
  プレー代, 持ち物, 服装, 競技方法, ルール, 賞品, 景品, 締切, ご回答期限, 概要, 備考, 注意, 連絡, 事項, 連絡先, 幹事
  件名, 差出人, 送信, 電話, メール
  合計, 例, 时间, 地点, 日期, 球场, 地址, 费用, 报名费, 报名截止, 首组, 开球, 赛制, 奖品
  奖项, 备注, 事项, 联系人, 联系方式, 电话, 手机, 邮箱, 组织者, 示例, 例如, 格式, 主题, 发件人, 合计`;

/** A title with one of these is about this round, so a yes or a check mark under it is a reply. */
export const EVENT_WORDS = `golf, outing, cup, medal, scramble, saturday, sunday, replies, responses, rsvp
  rsvps, headcount, attendance, playing, who's in, ゴルフ, コンペ, 杯, 出欠, 参加, 返事, 回答, 時点, 球, 赛, 报名`;

/** Subjects other than this round, about which people also answer yes or no. */
export const OTHER_SUBJECTS = `dinner, lunch, meal, party, paid, payment, fee, cart, buggy, bus, lift
  hotel, last, previous, next, 懇親会, パーティ, 表彰式, 二次会, 宴会, 食事, 宿泊, 前泊, 送迎, バス, 入金, 支払
  集金, 費, 前回, 昨年, 去年, 次回, 聚餐, 晚宴, 吃饭, 付款, 转账, 费, 上次, 上届, 下次`;

export const TOTAL_WORDS = `total, totals, grand total, subtotal, count, headcount, sum, average
  number of, votes, 合計, 小計, 総計, 計, 集計, 人数, 者数, の数, 平均, 以上, 合计, 小计, 总计, 共计, 共`;

/** What people write in a cell that has no value. */
export const BLANK_WORDS = `n/a, #n/a, na, no, none, nil, null, nh, unknown, tba, tbc, tbd, anonymous, ?, ー, −
  なし, 無, 無し, 特になし, ありません, 不明, 未定, 未登録, 未取得, 空, 空き, 无, 没有, 暂无, 未知
  空位, 空缺, vacant`;
