import { expect } from '@playwright/test';

import { makePost } from '@/dev/sample/making';

import { test } from '../support/browserTest';
import { callFunction } from '../support/callables';
import { waitForStorageKey } from '../support/deviceStorage';
import { createCounselor, createResident } from '../support/users';

const POST_TEXT = 'A walk by the stream helps me.';

const createPost = async () => {
  const author = await createResident('Author', { alias: 'warm-deer-11' });
  const post = await makePost(author, POST_TEXT);
  return { author, postId: post.id };
};

const reportPost = async (postId, reporterNames) => {
  for (const name of reporterNames)
    await callFunction(await createResident(name), 'reportPost', { postId, reason: 'spam' });
};

test('check 10: a third report moves a post from the feed to the report queue', async ({ createDevice }) => {
  const { postId } = await createPost();
  await reportPost(postId, ['First', 'Second']);
  const reporterDevice = await createDevice(await createResident());
  const staffDevice = await createDevice(await createCounselor());
  await staffDevice.openScreen('Challenge');
  await staffDevice.expectText(POST_TEXT);

  await reporterDevice.openScreen('Challenge', 'Options', 'Report', 'I’m worried');
  await reporterDevice.expectNoText(POST_TEXT);
  await staffDevice.expectNoText(POST_TEXT);
  await staffDevice.openScreen('Staff', 'Report queue');
  await staffDevice.expectText(POST_TEXT);
  await staffDevice.expectText('Hidden after reports');
});

test('a restored post returns to the feed', async ({ createDevice }) => {
  const { postId } = await createPost();
  await reportPost(postId, ['First', 'Second', 'Third']);
  const device = await createDevice(await createCounselor());
  await device.openScreen('Staff', 'Report queue', 'Decide', 'Restore the post');
  await device.expectText('Nothing is waiting');
  await device.openScreen('Challenge');
  await device.expectText(POST_TEXT);
});

test('a reported post stays hidden for its reporter', async ({ createDevice }) => {
  const { postId } = await createPost();
  const reporter = await createResident();
  await callFunction(reporter, 'reportPost', { postId, reason: 'spam' });
  const device = await createDevice(reporter);
  await device.openScreen('Challenge');
  await device.expectText('No posts here yet');
});

test('a first post is published after the rules are accepted', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('Challenge', 'New post', 'I agree');
  await device.selectRadio('Rest');
  await device.fillFields({ 'What helps you': '따뜻한 차 한 잔 ☕😊' });
  await device.expectText('12 / 500');
  await device.tapButtons('Post');
  await expect(device.page.getByRole('article')).toContainText('따뜻한 차 한 잔 ☕😊');
});

test('the post form rejects ten spaces', async ({ createDevice }) => {
  const { author } = await createPost();
  const device = await createDevice(author);
  await device.openScreen('Challenge', 'New post');
  await device.fillFields({ 'What helps you': ' '.repeat(10) });
  await device.tapButtons('Post');
  await device.expectText('Please use at least 10 characters.');
});

test('the author is told when an edit that adds a link is held for review', async ({ createDevice }) => {
  const { author } = await createPost();
  const device = await createDevice(author);
  await device.openScreen('Challenge', 'Options', 'Edit');
  await device.fillFields({ 'What helps you': 'Tea from www.example.com helps' });
  await device.tapButtons('Save');
  await device.expectText('Thank you for writing');
  await device.expectText('Get help now');

  await device.tapButtons('I understand');
  await device.expectText('No posts here yet');
  await device.selectRadio('Mine');
  await device.expectText(/Only you and staff can see this/);
});

test('an author can delete their post', async ({ createDevice }) => {
  const { author } = await createPost();
  const device = await createDevice(author);
  await device.openScreen('Challenge', 'Options', 'Delete', 'Delete');
  await device.expectText('No posts here yet');
});

test('a cheer is applied optimistically and rolls back on failure', async ({ createDevice }) => {
  await createPost();
  const device = await createDevice(await createResident());
  await device.openScreen('Challenge');
  const cheerToggle = device.getByRole('checkbox', /^Cheer/);
  const interception = new Promise((resolve) => device.context.route('**/setCheer', resolve));

  await cheerToggle.click();
  await device.expectText('1 cheer');

  device.allowFailedRequest(/setCheer/);
  const route = await interception;
  await route.abort();
  await expect(cheerToggle).not.toBeChecked();
});

test('blocking an alias hides its posts until it is unblocked', async ({ createDevice }) => {
  await createPost();
  const device = await createDevice(await createResident());
  await device.openScreen('Challenge', 'Options', 'Block this alias', 'Block this alias');
  await device.expectNoText(POST_TEXT);

  await device.tapButtons('Blocked aliases', 'Unblock');
  await device.expectText('Nobody is blocked');
  await device.navigateBack();
  await device.expectText(POST_TEXT);
});

test('the cached feed is shown offline with a label', async ({ createDevice }) => {
  await createPost();
  const device = await createDevice(await createResident());
  await device.openScreen('Challenge');
  await waitForStorageKey(device, 'feed');

  await device.disconnectNetwork();
  await device.launchApp();
  await device.openScreen('Challenge');
  await device.expectText(POST_TEXT);
  await device.expectText(/^Offline/);
});

test('the category filter shows only matching posts', async ({ createDevice }) => {
  const { author } = await createPost();
  await makePost(author, 'A nap after lunch.', { category: 'rest' });
  const device = await createDevice(await createResident());
  await device.openScreen('Challenge');
  await device.selectRadio('Rest');
  await expect(device.page.getByRole('article')).toHaveText([/A nap after lunch/]);
});
