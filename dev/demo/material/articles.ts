/** Model-written. */
export const PROCRASTINATION_ARTICLE = {
  title: 'Why We Put Things Off',
  text: `You have a report to hand in on Friday, and so, naturally, you are cleaning the fridge. Most of us put off the tasks that matter, and then beat ourselves up for being lazy. But laziness has little to do with it. A lazy person would not be scrubbing a shelf.

More often than not, procrastination boils down to a feeling. The task is daunting, or tedious, or so vague that we cannot figure out where to begin. Avoiding it brings a fleeting sense of relief, and the brain quickly picks up the habit. Meanwhile the work piles up, and we end up racing against the clock at the eleventh hour.

Some people insist that they thrive under pressure. Take that with a grain of salt. What they usually mean is that they have never tried the alternative. Work done in a frantic rush tends to cut corners, and the lost sleep takes its toll.

So what helps? First, break the job down until the next step is almost trivial. “Write the report” is intimidating, but anyone can open a file and jot down three headings. Once you get the ball rolling, it is surprisingly easy to carry on.

Second, do not count on willpower. It wears off by mid-afternoon. If your phone is a temptation, leave it in another room: out of sight, out of mind.

Finally, when you slip up, do not dwell on it. Guilt is one more unpleasant feeling to run away from, and that is how a vicious circle begins. Call it a day, and start again tomorrow with a clean slate. At least the fridge is spotless.`,
};

/** Model-written. */
export const EMAIL_ARTICLE = {
  title: 'Emails That Get Answered',
  text: `Your colleagues are not ignoring you on purpose. They are snowed under, and they skim their messages between meetings. If yours looks like hard work, it goes on the back burner, and sooner or later it slips through the cracks.

The remedy is to get to the point. Spell out what you need in the first line, and say when you need it. The background can come afterwards, for the few who want it. As a rule of thumb, a message should be concise enough to fit on the screen of a phone.

Stick to one request at a time. If you bring up three questions, people will deal with the easiest and overlook the rest. Steer clear of jargon, too. Nobody was ever offended by a sentence that was easy to understand.

Bear in mind that a tone of voice does not survive the journey. A remark that sounds witty in your head can come across as blunt, or even condescending. When a thread starts to get out of hand, pick up the phone. Five minutes of talk will clear up a misunderstanding that might otherwise drag on for a week.

And if you hear nothing? Follow up after a few days, briefly and without reproach. Nine times out of ten, the other person will be grateful for the nudge.`,
};
