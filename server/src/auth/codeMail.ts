import type {Mail} from '../mail/mailer';
import type {Language} from '../users/schemas';

// Autofill looks for digits next to "verification code" or "验证码".
const TEMPLATES = {
  en: (code: string, lifetimeMinutes: number) => ({
    subject: `Your Phrasetrail verification code is ${code}`,
    label: 'Your Phrasetrail verification code is ',
    instruction: `Enter it in the app within ${lifetimeMinutes} minutes to sign in. Don’t share it with anyone.`,
    footer: 'If you didn’t ask for this code, you can ignore this email.',
  }),
  zh: (code: string, lifetimeMinutes: number) => ({
    subject: `【语迹】登录验证码：${code}`,
    label: '你的语迹登录验证码：',
    instruction: `请在 ${lifetimeMinutes} 分钟内回到语迹输入，不要告诉他人。`,
    footer: '如果不是你本人操作，忽略这封邮件即可。',
  }),
};

export function createCodeMail(
  code: string,
  lifetimeMinutes: number,
  language: Language,
): Omit<Mail, 'to'> {
  const {subject, label, instruction, footer} = TEMPLATES[language](
    code,
    lifetimeMinutes,
  );
  return {
    subject,
    text: `${label}${code}\n\n${instruction}\n\n${footer}\n`,
    html: `<!doctype html>
<html lang="${language}">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
  </head>
  <body>
    <div style="max-width: 440px; margin: 0 auto; padding: 32px 24px; font: 16px/1.6 system-ui, sans-serif">
      <p style="margin: 0">${label}</p>
      <p style="margin: 8px 0 24px; font-size: 36px; font-weight: 600; letter-spacing: 6px">${code}</p>
      <p>${instruction}</p>
      <p style="font-size: 14px; opacity: 0.7">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
