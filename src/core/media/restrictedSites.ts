import {getLinkHost} from '@core/links';

/** These sites sign or encrypt their streams. The list includes their link shorteners. */
const RESTRICTED_DOMAINS = [
  'bilibili.com',
  'bilibili.tv',
  'b23.tv',
  'youtube.com',
  'youtube-nocookie.com',
  'youtu.be',
  'douyin.com',
  'iesdouyin.com',
  'tiktok.com',
  'kuaishou.com',
  'ixigua.com',
  'xiaohongshu.com',
  'xhslink.com',
  'iqiyi.com',
  'youku.com',
  'v.qq.com',
  'channels.weixin.qq.com',
  'mgtv.com',
  'netflix.com',
  'disneyplus.com',
];

export function isRestrictedSite(url: string): boolean {
  const host = getLinkHost(url).toLowerCase().replace(/:\d+$/, '');
  return RESTRICTED_DOMAINS.some(
    domain => host === domain || host.endsWith(`.${domain}`),
  );
}
