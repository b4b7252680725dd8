import { expect } from '@playwright/test';
import {
  fillField,
  getControl,
  getText,
  pickDateTime,
  readClipboard,
  tapButtons,
  tapControl,
} from './support/actions';
import { test } from './support/test';

const PLAYER_NAMES = Array.from({ length: 22 }, (_, index) => `会員${index + 10}`);

const ENTRIES = [
  { kind: '収入', label: '協賛金', amount: '10,000', quantity: '1' },
  { kind: '収入', label: 'キャンセル料（本人負担）', amount: '3,000', quantity: '2' },
  { kind: '支出', label: 'パーティー代', amount: '2,200', quantity: '22' },
  { kind: '支出', label: 'キャンセル料', amount: '3,000', quantity: '2' },
  { kind: '支出', label: '雑費', amount: '1,800', quantity: '1' },
];

const EXPECTED_REPORT = `第12回 若葉会 会計報告
2027年5月15日（土）

■ 収入
前回繰越金：8,400円
会費：110,000円（5,000円 × 22名）
協賛金：10,000円
キャンセル料（本人負担）：6,000円（3,000円 × 2）
収入合計：134,400円

■ 支出
賞品代：68,000円
パーティー代：48,400円（2,200円 × 22）
キャンセル料：6,000円（3,000円 × 2）
雑費：1,800円
支出合計：124,200円

■ 差引残高（次回繰越金）：10,200円

`;

const createCompetition = async page => {
  await tapButtons(page, 'コンペを作成');
  await fillField(page, 'コンペ名', '第12回 若葉会');
  await pickDateTime(page, '開催日', '2027-05-15');
  await fillField(page, '1人あたりの会費（円）', '5000');
  await tapButtons(page, '保存');
};

const addPlayers = async page => {
  await tapButtons(page, '参加者', '参加者を追加');
  for (const name of PLAYER_NAMES) {
    await expect(getControl(page, '氏名', 'textbox')).toBeEmpty();
    await fillField(page, '氏名', name);
    await tapControl(getControl(page, '参加', 'radio'));
    await tapButtons(page, '保存して続けて追加');
  }
  await tapButtons(page, 'キャンセル', '戻る');
};

const addPrize = async page => {
  await tapButtons(page, '賞品', '賞品を追加');
  await fillField(page, '賞名', '優勝');
  await fillField(page, '金額（円）', '68000');
  await tapButtons(page, '保存', '戻る');
};

const collectFees = async page => {
  await tapButtons(page, '受付');
  for (const name of PLAYER_NAMES) {
    await fillField(page, '検索', name);
    await tapControl(getControl(page, `${name}: 到着`, 'checkbox'));
    await tapControl(getControl(page, `${name}: 集金`, 'checkbox'));
  }
  await tapButtons(page, '戻る');
};

const enterAccounts = async page => {
  await tapButtons(page, '会計', '前回繰越金');
  await fillField(page, '金額（円）', '8400');
  await tapButtons(page, '保存');
  for (const { kind, label, amount, quantity } of ENTRIES) {
    await tapButtons(page, '収支を追加');
    await tapControl(getControl(page, kind, 'radio'));
    await fillField(page, '項目', label);
    await fillField(page, '金額（円）', amount);
    await fillField(page, '数量・人数', quantity);
    await tapButtons(page, '保存');
  }
};

test.use({ locale: 'ja-JP' });

test('an organiser collects 22 fees and reports a balance of 10,200 yen', async ({ page }) => {
  test.slow();
  await page.clock.setSystemTime(new Date(2027, 4, 15, 7, 0));
  await page.goto('/');
  await createCompetition(page);
  await addPlayers(page);
  await addPrize(page);
  await collectFees(page);
  await expect(getText(page, '到着 22／22名')).toBeVisible();

  await enterAccounts(page);
  await tapButtons(page, '会計報告', 'コピー');
  await expect.poll(() => readClipboard(page)).toContain(EXPECTED_REPORT);

  await tapButtons(page, 'PDF');
  await expect(page.frameLocator('iframe').getByRole('row', { name: /合計|残高/ })).toHaveText([
    '収入合計 134,400円',
    '支出合計 124,200円',
    '差引残高（次回繰越金） 10,200円',
  ]);
});
