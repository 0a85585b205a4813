/** `voice` names a voice of the flite synthesizer. */
export type Line = [voice: 'slt' | 'rms', text: string, translation: string];

export interface Recording {
  title: string;
  lines: Line[];
}

/** Model-written. */
// prettier-ignore
export const EPISODE: Recording = {
  title: 'Desk Talk: Your First Week',
  lines: [
    ['slt', 'Welcome back to Desk Talk.', '欢迎回到《工位闲谈》。'],
    ['slt', 'Today we are looking at how to settle in at a new job.', '今天我们聊聊怎样适应一份新工作。'],
    ['rms', 'Well, I got off on the wrong foot in mine.', '唉，我那份工作一开头就不顺。'],
    ['rms', 'I showed up late and mixed up my boss with the intern.', '我迟到了，还把老板和实习生搞混了。'],
    ['slt', 'Did you ever live it down?', '后来大家忘了这件糗事吗？'],
    ['rms', 'She still brings it up once in a while.', '她现在还时不时提起。'],
    ['slt', 'I think we all want to hit the ground running.', '我想大家都希望一上来就干得漂亮。'],
    ['slt', 'So we bite off more than we can chew.', '结果就揽下了力不能及的事。'],
    ['rms', 'And then we are too overwhelmed to speak up.', '然后忙得喘不过气，又不敢开口。'],
    ['rms', 'But nobody expects you to learn the ropes overnight.', '可没人指望你一夜之间就摸清门道。'],
    ['slt', 'What if somebody puts you on the spot in a meeting?', '要是开会时有人当场把你问住了呢？'],
    ['rms', 'Be candid, and never make up an answer.', '坦率一点，千万别编答案。'],
    ['rms', 'Say you will look into it and get back to them.', '就说你会去查一查，再给他们答复。'],
    ['slt', 'My tip is to reach out to one new colleague every day.', '我的建议是每天主动认识一位新同事。'],
    ['slt', 'It feels awkward, but it really pays off.', '虽然有点尴尬，但真的很值得。'],
    ['rms', 'That is how we met, and we hit it off right away.', '我们就是这么认识的，而且一见如故。'],
    ['slt', 'So, in a nutshell, ask questions and take it easy.', '总而言之，多提问，放轻松。'],
    ['rms', 'And find out what your boss looks like.', '还有，先弄清楚老板长什么样。'],
    ['slt', 'On that note, it is time to wrap up.', '说到这儿，今天的节目也该结束了。'],
  ],
};

/** Model-written. */
// prettier-ignore
export const VIDEO: Recording = {
  title: 'Your First Mountain',
  lines: [
    ['rms', 'Climbing a mountain is no walk in the park.', '爬山可不是件轻松的事。'],
    ['rms', 'But you can pull it off if you plan ahead.', '不过只要提前计划，你就能做到。'],
    ['rms', 'Set off at the crack of dawn.', '天一亮就出发。'],
    ['rms', 'Take your time, or the slope will wear you out.', '慢慢来，不然山坡会把你累垮。'],
    ['rms', 'Keep an eye on the clouds as they build up.', '云层聚集的时候要多加留意。'],
    ['rms', 'The weather up here is notoriously fickle.', '山上的天气是出了名的多变。'],
    ['rms', 'A storm can catch you off guard in minutes.', '暴风雨几分钟内就能让你措手不及。'],
    ['rms', 'Pack a warm layer, just in case.', '带件保暖的衣服，以防万一。'],
    ['rms', 'Stop now and then to catch your breath.', '时不时停下来喘口气。'],
    ['rms', 'If you run out of daylight, play it safe and turn back.', '如果天快黑了，稳妥起见就往回走。'],
    ['rms', 'At the summit, sit down and take in the view.', '到了山顶，坐下来好好欣赏风景。'],
    ['rms', 'But do not let your guard down on the descent.', '但下山时别放松警惕。'],
    ['rms', 'After all, the top is only halfway.', '毕竟，登顶才走完一半的路。'],
  ],
};
