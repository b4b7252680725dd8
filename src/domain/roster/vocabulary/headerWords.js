/** The words that name a column, by its meaning. */
export const HEADER_WORDS = {
  name: `name, names, full name, fullname, first and last name, first & last name, player, players
    golfer, golfers, participant, participants, attendee, invitee, member name, who
    氏名, 名前, なまえ, 芳名, フルネーム, 参加者, 参加者名, 出席者, 申込者, 選手, 選手名, メンバー, プレーヤー
    プレイヤー, プレーヤー名, 会員名, 社員名, 競技者名, 姓名, 名字, 中文名, 怎么称呼, 球员, 球友, 选手, 队员, 成员, 人员
    参赛者, 参赛人员, 参赛球员, 报名人, 参与者`,
  secondaryName: `nickname, display name, member, members, guest, guest name, person, ニックネーム, 表示名
    回答者, 代表者, 昵称, 微信昵称, 群昵称, 微信名, 名称, 提交者, 提交人, 填写人, 会员`,
  familyName: 'last name, lastname, last, surname, family name, 姓, 姓氏, 苗字',
  givenName: 'first name, firstname, first, forename, given name, 名, 下の名前',
  reading: `reading, furigana, kana, pinyin, phonetic, pronunciation, フリガナ, ふりがな, ひらがな, カタカナ
    カナ, かな, よみ, ヨミ, よみがな, 読み, 読み方, 読み仮名, 拼音, 读音`,
  familyReading: 'セイ, せい, 姓カナ, 姓かな, 姓フリガナ, 姓ふりがな, フリガナ姓, ふりがな姓',
  givenReading: 'メイ, めい, 名カナ, 名かな, 名フリガナ, 名ふりがな, フリガナ名, ふりがな名',
  email: `email, e-mail, mail, email address, e-mail address, emailaddress, メール, eメール, メールアドレス
    メアド, アドレス, 邮箱, 电子邮箱, 邮件, 电子邮件, 邮箱地址, 郵箱, 電子郵件, 电邮`,
  phone: `phone, telephone, tel, mobile, mob, cell, cellphone, 電話, 携帯, ケータイ, 电话, 手机, 手機`,
  secondaryPhone: `contact, whatsapp, home phone, work phone, 連絡先, 自宅電話, 联系方式, 聯絡方式`,
  handicap: `handicap, handicap index, hdcp, hdcap, hcp, hcap, h'cap, h/cap, hc, h/c, hi, h.i., whs, ハンデ
    ハンディ, ハンディキャップ, ハンデキャップ, 差点, 差点指数, 差點`,
  secondaryHandicap: 'index, playing handicap, playing hcp, プレーイングハンデ',
  attendance: `attendance, attending, attend, rsvp, status, response, reply, answer, coming, come, going
    playing, play, joining, join, available, availability, confirmed, make it, in/out, in or out
    participating, participate, 出欠, 参加, 參加, 参否, 出席, 都合, 回答, 返事, 返信, 可否, 状況, ステータス
    返答, 报名, 参赛, 状态, 回复, 意向, 能来, 到场`,
  party: `party, dinner, banquet, 懇親会, パーティー, パーティ, 表彰式, 宴会, 聚餐, 晚宴, 晚餐`,
  participation: 'joins, participation, 参加区分, 参加内容, 参加形態, 参加项目',
  waiting: 'waiting list, wait list, waitlist, reserve, キャンセル待ち, 補欠, 候补, 候补名单, 替补',
  pickup: `pickup, pick-up, lift, ride, 送迎, 同乗, 接送, 搭车`,
  pickupArea: `pickup area, pick-up area, pickup point, pick-up point, pickup location, pickup place
    送迎場所, 送迎エリア, 乗車エリア, 乗車場所, 乗車地, 迎え場所, 最寄り駅, 最寄駅, 接送地点, 接送区域, 上车地点
    上车区域, 上车点`,
  note: `note, notes, comment, comments, remark, remarks, 備考, メモ, コメント, ひとこと, 連絡事項, 备注, 備註
    留言`,
  group: 'group, grp, flight, fourball, foursome, 組, 组, 组别, 分组, 组号',
  startTime: `time, tee time, start, start time, tee off, 時間, 時刻, スタート, 时间, 开球, 出发时间`,
  tee: `starting tee, start tee, starting hole, hole, side, out/in, コース, スタートコース, 出发台, 出发洞, 出发球洞, 开球洞`,
  timestamp: `timestamp, time stamp, submitted, submitted at, submission date, submission time
    date submitted, completion time, タイムスタンプ, 回答日時, 送信日時, 申込日時, 登録日時, 回答日, 完了時刻
    时间戳, 提交时间, 提交答卷时间, 填写时间, 报名时间`,
};

/** Words that leave the meaning of a header as it is. */
export const HEADER_FILLERS = `0, #, ?, a, b, c, d, no, number, your, you, are, will, be, can, do, able, to
  the, of, is, in, for, on, what, what's, please, enter, us, this, our, best, current, exact, required, needed
  need, needs, optional, y/n, yes/no, golf, day, outing, event, competition, tournament, staying, any
  お, ご, の, を, に, へ, は, 入力, 記入, 選択, 選んで, 教えて, して, ください, しますか, されますか, できますか, 番号, 必須
  任意, 漢字, 確認, 希望, 要否, 有無, あなた, 今回, コンペ, ゴルフ, プレー, 您, 你, 的, 请, 填写, 输入, 是否, 能否
  本次, 比赛, 活动, 打球, 号, 号码, 號碼, 联系, 聯絡, 需要, 必填, 选填, 真实, 情况, 确认, 当前, 一, 二, 三, 四`;

/** A header that only names the round is about attending it. */
export const ROUND_WORDS = 'golf, コンペ, ゴルフ, プレー, 打球, 比赛';

/** A contact detail or a handicap with one of these is not the participant's current one. */
export const OTHER_OWNER_WORDS = `emergency, spouse, partner, partner's, guest, guest's, company, team
  club, course, previous, old, low, fax, id, score, average, 緊急, 紹介, 同伴, 会社, チーム, 前回, 昨年, 旧
  スコア, 紧急, 推荐, 家属, 公司, 球队, 上次, 成绩`;

export const ROW_NUMBER_WORDS = '#, no, number, id, index, row, 番号, 番, 連番, 序号, 序, 编号';

export const PICKUP_ANSWERS = {
  needed:
    'needed, needs pickup, 要, 必要, 希望, 希望する, 希望します, あり, 有, 送迎希望, 需要, 需要接送',
  notNeeded: 'not needed, 不要, 希望しない, 希望しません, 不需要, 不用',
  independent: 'travels independently, own car, 自走, 現地集合, 自家用車, 自驾, 自行前往',
};
