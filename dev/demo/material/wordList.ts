/** Model-written. */
export const WORD_LIST = {
  name: '雅思写作',
  text: `word,definition
alleviate,减轻；缓解
ambiguous,模棱两可的
coherent,连贯的；有条理的
detrimental,有害的
exacerbate,使恶化
feasible,可行的
inevitable,不可避免的
plausible,看似合理的
prevalent,普遍的；盛行的
resilient,有韧性的；恢复力强的
scrutinize,仔细审查
undermine,逐渐削弱`,
};
