/** Model-written. Each line of a chapter's text is a paragraph. */
export const STORY = {
  title: 'The Last Ferry',
  author: 'Phrasetrail Stories',
  chapters: [
    {
      title: 'A Letter from the Island',
      text: `The letter arrived out of the blue on a wet Tuesday in March. Nora came across it under a pile of bills and very nearly threw it away. Her uncle Fergus had passed away, a solicitor wrote, and had left her everything he owned. Everything turned out to be a cottage, a cat and a ferry.
She had not set foot on Skerry for nineteen years. As a child she had looked up to her uncle, a gruff, weathered man who could tie a knot with one hand. Then her mother fell out with him over money, and little by little they lost touch.
“Sell it,” said her flatmate, who never beat around the bush. “You can barely make ends meet as it is.”
It was sensible advice. Nora had been burning the candle at both ends for an employer who took her for granted, and her savings had dwindled to almost nothing. She made up her mind to take a week off, sort out the paperwork and get rid of the boat.
The train broke down twice. By the time she reached the coast it was dusk, and a thin drizzle had set in. At the end of the pier lay the Marigold, squat and shabby, with rust creeping up her hull. A woman in oilskins was coiling a rope on the deck.
“You’ll be the niece,” she said, sizing Nora up. “You take after him. I’m Isla. Hop on, and don’t lean on the rail. It’s on its last legs.”`,
    },
    {
      title: 'Learning the Ropes',
      text: `The islanders were wary of her at first. Word had got around that she meant to sell, and in the only shop she was given the cold shoulder. She tried to break the ice with a remark about the weather. The shopkeeper replied that they had plenty of it.
That evening she went through her uncle’s ledgers. He had been meticulous, and the figures were bleak. The ferry had been in the red for six years. He had carried the schoolchildren for nothing, and turned a blind eye whenever a pensioner was short of the fare.
“Why didn’t he put the prices up?” she asked.
Isla shrugged. “We’re all in the same boat here. He said that was the only joke he knew.”
On Wednesday the deckhand came down with a fever, and Nora reluctantly offered to fill in. She was clumsy with the ropes and queasy before they had left the harbour. She handed out the wrong tickets and dropped a crate of eggs. But Isla was patient, and by Friday she was getting the hang of it.
She began to know the passengers, too. There was the nurse who dozed off against the window, and the twins who bickered all the way to school. There was old Mr Baird, who crossed every day, rain or shine, to visit his wife in the nursing home. When her week ran out, Nora rang the office and said that something had come up.`,
    },
    {
      title: 'The Offer',
      text: `The man from Northline turned up on Monday in immaculate shoes. He made a little small talk, and then he cut to the chase. His company would take over the route and pay off every debt.
Nora was taken aback. The sum was far too generous to turn down, and he knew it.
“What’s the catch?” she asked.
“None at all,” he said smoothly. “Naturally, we would phase out the winter crossings. They hardly break even.”
She promised to sleep on it, but she tossed and turned until dawn. With that money she could start from scratch anywhere she liked. Nobody could blame her for throwing in the towel. And yet she kept thinking of Mr Baird, standing on the pier in January with his flowers.
At breakfast she brought it up with Isla, who went on buttering her toast.
“It’s up to you,” Isla said at last. “I won’t try to talk you out of it. Fergus had the same offer, you know, three years running.”
“What did he tell them?”
“He said he would think it over. Then he used the contract to prop up the kitchen table.”
Nora looked under the table. There were three contracts there, neatly folded, and it did not wobble in the slightest.`,
    },
    {
      title: 'The Night Crossing',
      text: `The gale blew up on the night before her answer was due. Every sailing had been called off, and Nora was about to turn in when somebody hammered on the door. It was the nurse, drenched and out of breath. One of the twins had appendicitis, and the helicopter could not take off.
“It’ll be touch and go,” said Isla. “I can’t do it on my own.”
Nora’s heart was in her mouth, but there was no time to get cold feet. They set off at midnight. The Marigold groaned and lurched, and twice the engine threatened to give out. Nora clung to the bow with a torch, keeping an eye out for the rocks, until the lighthouse loomed through the spray. They reached the ambulance in the nick of time.
When they came home the next afternoon, half the island was waiting on the pier. Nobody made a speech. The shopkeeper simply handed over a biscuit tin and a list of names. Every household had chipped in. They wanted to buy shares in the ferry, he muttered, if she could put up with eighty partners.
It would not be plain sailing. The engine alone would cost an arm and a leg. But in the long run, Nora thought, they might just pull it off.
That evening she folded the contract in four and slid it under the table with the others. Now it wobbled. She decided that she could live with that.`,
    },
  ],
};
