export const JAPANESE_HONORIFICS = 'さん, さま, 様, くん, ちゃん';
export const CHINESE_HONORIFICS = '先生, 女士, 小姐';
export const LATIN_HONORIFICS = 'mr, mrs, ms, miss, dr, prof, sir, rev';

/** Lower-case words that continue a name.  */
export const NAME_PARTICLES = `van, von, der, den, de, del, della, di, da, dos, du, la, le, bin, binti
  al, el, ter, ten, and, &`;

/** Last characters of Japanese family names that almost no given name has. */
export const FAMILY_NAME_ENDINGS =
  '田藤木本村山川野井原島嶋崎﨑橋口沢澤谷辺邊邉中林岡下部上内尾浦瀬森松池西塚石';

/** Frequent first characters of Chinese names that almost no Japanese name starts with. */
export const CHINESE_NAME_INITIALS =
  '王李张張刘劉陈陳杨楊黄黃赵趙吴吳周徐孙孫马朱胡郭何罗郑鄭梁谢謝宋许韩冯邓曹彭肖董袁潘蒋蔡杜叶程苏魏吕丁任沈姚卢姜崔钟谭陆汪范廖贾韦邹孟邱尹薛闫雷侯陶黎贺顾郝龚邵钱严戴莫孔汤欧老';

export const CHINESE_COMPOUND_FAMILY_NAMES =
  '欧阳, 歐陽, 司马, 司徒, 上官, 诸葛, 东方, 皇甫, 慕容, 令狐, 夏侯';

/** Each item has a given name and the short forms that only its bearers use. */
export const GIVEN_NAME_FORMS = `michael mike mick, robert rob bob bobby, william will bill billy
  james jim jimmy, thomas tom tommy, david dave, richard rich rick dick, stephen steven steve
  daniel dan danny, matthew matt, andrew andy, anthony tony, edward ed eddie ted, joseph joe
  peter pete, philip phillip phil, nicholas nick, benjamin ben, timothy tim, gregory greg
  jeffrey jeff, geoffrey geoff, kenneth ken, ronald ron, donald don, douglas doug, charles chuck
  jonathan jon, lawrence larry, elizabeth liz beth, katherine catherine kate kathy cathy
  margaret maggie, susan sue, jennifer jen jenny, deborah deb debbie, barbara barb, rebecca becky`;

/** Everyday and golf words. Text with one of them is not certain to be a name. */
export const COMMON_WORDS = `the, is, are, was, were, be, has, have, had, not, no, yes, in, out, on, at, to
  of, for, from, with, by, as, if, or, but, and, &, this, that, these, those, here, here's, there, it
  it's, we, we're, I'm, I'll, I've, you, your, our, us, me, my, his, her, they, their, who, what, when
  where, how, any, anyone, some, all, both, also, just, only, still, so far, plus, more, other, others
  hi, hello, hey, dear, everyone, guys, folks, gents, lads, thanks, thank, cheers, regards, sincerely
  best, kind, good, great, ok, lol, please, sorry, see, let, looking, hope, sent, wrote, forwarded
  message, original, edited, deleted, omitted, re, fwd, ps, note, notes, reminder, update, updated
  final, latest, current, list, roster, sheet, draw, name, names, player, players, golfer, golfers
  people, participants, entries, replies, responses, votes, rsvp, sign up, signup, total, count, none
  nobody, tba, vacant, empty, spare, spot, spots, slot, space, place, places, full, wife, husband
  partner, friend, brother, late, work, working, holiday, ill, probably, possible, doubtful, waiting
  golf, club, society, team, group, flight, section, committee, tee, tees, start, hole, round, course
  links, hills, lakes, valley, creek, pines, oaks, national, country, resort, outing, tournament
  competition, comp, cup, trophy, classic, open, medal, championship, invitational, scramble, league
  stableford, memorial, challenge, charity, annual, monthly, event, trip, tour, match, prize, prizes
  longest, nearest, dinner, lunch, breakfast, party, car, time, date, today, tomorrow, week, weekend
  morning, afternoon, evening, monday, tuesday, wednesday, thursday, friday, saturday, sunday, sat
  boys, girls, birdie, eagles, director, manager, president, chairman, abroad, busy, blocked, reserved
  spring, autumn, january, february, july, september, october, november, december, handicap, report, status
  です, します, います, きます, ります, れます, ません, ました, ください, お願い, よろしく, 宜しく, お疲れ, おつかれ
  こんにち, こんばん, おはよう, ありがと, お世話, 皆さ, 皆様, みなさ, たくさん, たぶん, 多分, 各位, 以上, 以下, 下記, 敬称
  順不同, 現在, 時点, 了解, 承知, 拝啓, 敬具, コンペ, ゴルフ, カントリー, クラブ, 倶楽部, コース, メンバー, 名簿
  一覧, 出欠, 状況, 案内, 連絡, 集合, スタート, 組, 予定, 締切, 合計, 追加, 更新, 変更, 今回, 次回, 前回, 希望
  送迎, 同乗, 配車, 遅刻, 早退, 午前, 午後, 雨天, 決行, 中止, 大会, 例会, 月例, 会費, 懇親, パーティ, 表彰, 宴会
  昼食, 宿泊, 優勝, 賞, ニアピン, ドラコン, 事務局, 担当, 代表, 代理, 同伴, 友人, 夫妻, 夫婦, 奥様, 全員, 仕事
  出張, 法事, 所用, 都合, 体調, 腰痛, 怪我, ケガ, 入院, 微妙, 注意, 備考, 概要, 氏名, 名前, 空き, 募集, なし, 他
  スタンプ, 写真, 画像, 既読, 本日, 当日, 曜, チーム, 杯, 大家, 你, 您, 我们, 她, 们, 谢谢, 感谢, 收到, 好的, 哈哈
  辛苦, 加油, 请, 欢迎, 名单, 名單, 名额, 接龙, 接龍, 赛, 球, 高尔夫, 俱乐部, 通知, 如下, 截止, 目前, 签到, 周六
  周日, 周末, 星期, 时间, 地点, 费用, 人员, 吃, 聚餐, 晚宴, 晚到, 迟到, 需要, 合计, 姓名, 朋友, 夫人, 太太, 老婆
  家属, 加班, 受伤, 可能, 活动, 统计, 备注, 组, 队, 带, 很, 没, 跟, 病欠, 多忙, 吗, 吧
  呢, 这, 预留, 冠军, 亚军, 季军, 日程, 本店`;
