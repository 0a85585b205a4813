import {seedDemoAccount} from '../demo/seedDemoAccount';

const [serverUrl, inboxUrl] = process.argv.slice(2);
if (!serverUrl || !inboxUrl) {
  throw new Error('Usage: seedDemo.ts SERVER_URL INBOX_URL');
}

async function readCode(email: string): Promise<string> {
  const response = await fetch(`${inboxUrl}/messages?to=${email}`);
  const [latestMessage] = await response.json();
  return latestMessage.code;
}

seedDemoAccount({url: serverUrl, readCode}, Date.now()).catch(error => {
  console.error('The demo account was not seeded.', error);
  process.exitCode = 1;
});
