const YOU = 'you|u|ya|yall';
const YOUR = 'your|ur|yo|youre';
const YOU_ARE = 'you|u|youre|ur';
const THEIR = `${YOUR}|his|her|their|my`;
const FAMILY = 'family|kids|children|wife|husband|mother|mom|son|daughter|dog';
const PEOPLES =
  'jew+|arab+|muslim+|blacks|gays|christians|immigrants|mexicans|asians|haredim|ethiopians|russians|women|zionists|gentiles|goyim|whites|africans|foreigners|refugees|palestinians';
const FOUL = 'dirty|filthy|stinking|stinky|smelly|bloody|greedy|disgusting|worthless|useless|pathetic|ugly|dumb|lousy';
const SELLING = 'buy+|sell+|sold|deal+|score|want|wants|wanna|need|needs|got|order|cheap|pure|fresh|quality|premium';
const BED = 'bed|bedroom|shower';

export const englishTerms = {
  profanity: `
    fuck*, motherfuck*, mothafuck*, clusterfuck*, dumbfuck*, mindfuck*, fck*, fuk, fukk*, fuking, fukin, fuker, fuq*
    phuck*, fvck*, fcuk*, fkn, fking, effing, mofo+, f off|you|u, stfu, gtfo, wtf, omfg, lmfao, fml, ffs
    shit, shits, shitt*, shite, shithead*, shithole*, shitbag*, shitface*, shitshow*, shitstorm*, shitload*, shitless
    bullshit*, horseshit, dipshit*, batshit, apeshit, dogshit, crap, crappy, crapped, turd+
    ass, asses, asshole*, asshat*, asswipe*, assclown*, arse, arsehole*, jackass*, dumbass*, fatass, smartass, badass
    bitch*, biatch, btch, sonofabitch, bastard*, cunt*, twat*, wank*, tosser+, bollock*, bugger+, bellend+, knobhead+
    dick, dicks, dickhead*, dickwad*, dickface, prick, pricks, douche*, piss*, damn, damned, dammit, damnit, goddam*
    go|rot|burn to|in hell, what|who|why|how|where the hell, bloody hell, screw you|u|off|this|yourself|him|her
    up yours, kiss|suck|lick my butt|balls|nuts, sod off, butthole+, butthead+, schmuck+, shmuck+`,

  sexual: `
    sex, sexy, sexier, sexiest, sexual*, sext+, sexcam*, cybersex, porn*, pron, xxx, xvideos, xhamster, redtube, youporn
    onlyfans, fansly, chaturbate, hentai, nsfw, erotic*, fetish*, kinky, bdsm, bondage, dominatrix, playboy
    nude, nudes, nudity, nudist+, naked, topless, striptease, stripper+, strip club+|show+|tease|naked|for|poker
    lap|pole dance+, camgirl*, cam|webcam|call girl+|model+|show+, hooker+, prostitut*, brothel+, whore*, slut*, skank*
    hoe, hoes, thot+, pimp+, gigolo+, escort service+|girl+|agency|ads, escorts, sugar daddy|baby|mommy
    cock, cocks, cocksuck*, penis*, vagina*, pussy, pussies, clit, clitoris, tits, titty, titties, boob, boobs, boobies
    nipples, anal, anus, butt plug+, dildo*, vibrator+, fleshlight, boner+, erection+, hardon, testicle+, genital*
    blowjob*, handjob*, rimjob*, footjob*, blow|hand job+, deepthroat*, cunnilingus, fellatio, doggystyle, doggy style
    cum, cums, cumming, cumshot*, jizz*, semen, ejaculat*, orgasm*, creampie*, bukkake, masturbat*, jerk+|jack+ _ off
    horny, milf+, orgy, orgies, threesome+, foursome+, gangbang*, gang bang+, swingers, foreplay, intercourse, nympho*
    rape, raped, rapes, raping, rapist+, molest*, incest*, pedo, pedos, pedophil*, paedo*, bestiality, upskirt*, perv, pervert+
    hookup+, hook up tonight|with, one night stand+, booty, friends with benefits, get|getting|got laid, make|making love
    adult video+|movie+|film+|content|site+|toy+|chat|entertainment|fun|dating|pics|webcam+|cam+, x rated, viagra, cialis
    hot|naughty|lonely|local|barely single+|girl+|babe+|chick+|wives|housewives|teens|women|moms|legal
    dirty|naughty|spicy|intimate|explicit pic+|photo+|picture+|video+|talk|chat|selfie+, talk dirty, happy ending massage
    massage _ happy ending, sensual massage+, sleep with me, spend the night with me, into|in my ${BED} tonight
    take+|rip+ off ${YOUR}|her clothes|shirt|bra|top|pants|dress|underwear, take+|rip+ ${YOUR}|her clothes|bra|top off
    undress*, panties, lingerie, in ${YOUR} underwear|bra, without ${YOUR}|any clothes, what are ${YOU} wearing right|under
    spread ${YOUR}|her legs, bend over for|and, sit on my face, go+ down on ${YOU}|me|her|him, suck+ me|it|him off
    touch+ yourself|myself, lick+ ${YOU}|${YOUR}, ${YOUR}|her breasts, bang+ ${YOU}|her, turn+ me on, get ${YOU} in|into bed
    pic+|photo+|picture+|video+ of ${YOUR} body|chest|butt, show me ${YOUR} _ body|chest|butt|legs, ${YOUR} body on|against mine
    feel|touch|kiss|want ${YOUR} _ body|thighs, ${YOUR} _ hot|gorgeous|amazing body, take it all off, strip on|down, see me strip
    hot pic+|photo+|video+|moms|couples, 18 only|content|videos|chat, adults only, bikini+, get in|into ${YOUR} pants, sleep with ${YOU}|her
    come _ my bed|bedroom, come to my room tonight, discreet affair+|fun|encounter+|meeting+, no strings attached fun|night|tonight
    make|hear ${YOU} moan|scream|wet, make+ me hard|wet, pay _ for a|the|one night with, ${YOU} in my bed, tie ${YOU} up|to`,

  slurs: `
    nigger*, nigga*, niggr*, negro, negroes, coon, coons, darkie+, darky, porch monkey+, jungle bunny, sambo, shvartze+, schvartze+
    kike+, kyke+, heeb+, hymie+, sheeny, zhid+, jewboy+, christ killer+, hook nosed|nose, zionazi+, shiksa+
    spic, spics, wetback+, beaner+, chink, chinks, gook+, jap, japs, ching chong, paki, pakis, wop, wops, dago+, polack+
    raghead+, towelhead+, camel jockey+, muzzie+, gyppo+, pikey+, redskin+, honky, white|trailer trash
    fag, fags, faggot*, faggy, dyke+, homo, homos, tranny, trannies, shemale+, lesbo+, poofter+
    retard, retards, retarded, libtard+, spaz, spastic+, mongoloid+, midget+, cripple, subhuman+
    heil hitler, sieg heil, white power, hitler was right, hitler should|didnt|did, holohoax, holocaust _ hoax|lie|fake
    holocaust never happened, ${FOUL}|stupid ${PEOPLES}, death to, gas|kill|burn|exterminate|hate|deport|shoot _ ${PEOPLES}
    ${PEOPLES} are _ animals|vermin|rats|pigs|dogs|parasites|scum|terrorists|monkeys|apes|filth|trash|cockroaches|evil|inferior|thieves|disease
    ${PEOPLES} should|must|deserve _ die|burn|hang|killed|gassed|shot|exterminated|wiped, ${PEOPLES} control|run the world|media|banks
    go back to africa|auschwitz, go back to ${YOUR} _ country, back to|in the oven+|gas, ${YOU_ARE} _ nazi+
    ${PEOPLES} are _ dumb|worthless|useless|liars|criminals|savages|primitive|disgusting|plague|cancer|greedy|dirty|filthy|lazy
    people are _ animals|vermin|rats|parasites|savages|filth, should|must _ exterminated|gassed|wiped|hanged|lynched|slaughtered
    women belong in the kitchen, no ${PEOPLES} allowed, ${PEOPLES} out of our, get rid of _ ${PEOPLES}, inferior race+, master race`,

  insults: `
    idiot*, moron*, imbecile+, cretin+, stupid, dimwit+, halfwit+, nitwit+, numbskull+, dumbo, airhead+, braindead, brain dead
    scumbag*, scum, lowlife+, sleazebag+, dirtbag+, jerk, jerks, loser, losers, fatso, fatty, lardass, bimbo+, weirdo+, psycho
    ${YOU_ARE} _ ugly|dumb|worthless|useless|pathetic|disgusting|brainless|repulsive|hideous|filthy|spineless
    ${YOU_ARE} _ freak|pig|creep|clown|coward|slob|maggot|parasite|vermin|degenerate|disgrace|fool|cockroach
    ${YOU_ARE} are|r _ trash|garbage|fat|joke|failure|nothing|filth, youre _ trash|garbage|fat|joke|failure|nothing|filth
    ${FOUL}|fat _ pig+|cow|rat|slob|hag|witch|freak|creep|worm|liar|clown|fool, piece of trash|garbage|filth|dirt|crap
    waste of oxygen|space|air|skin|life, human garbage|trash, shut up, shut ${YOUR} _ mouth|face|trap|hole, ${YOU} suck|stink
    nobody|noone likes|loves|wants ${YOU}, no one likes|loves|wants ${YOU}, everyone|everybody|i hate+ ${YOU}
    ${YOU} make me sick|puke|vomit, ${YOU} disgust me, yo mama|momma, ${YOUR} mom|mother|mama _ fat|ugly, never been born
    dumbest, stupidest, ugliest, waste of a|an _ human|person|man|woman, excuse for a|an _ man|woman|human|person|father|mother
    disgrace to humanity|${YOUR}, ${YOU_ARE} are|r _ disgrace|embarrassment|waste|mistake|disappointment, youre _ embarrassment|waste|mistake
    look|smell+ like _ whale|pig|cow|monkey|ape|rat|garbage|sewer|troll, should have aborted|drowned, ${YOU} have no brain+, so|too dumb|ugly
    nobody|one would|will miss ${YOU}, nobody|one cares about ${YOU}, pea brain+, brainless, good for nothing, ugly face, get lost ${YOU}`,

  threats: `
    kill|murder|stab|strangle|choke|behead|slaughter|butcher|lynch|torture|kidnap|drown|gut|punch|slap|bury|destroy ${YOU}
    will|ill|gonna|to shoot|hurt|end|burn|cut|smash|crush|poison|ruin ${YOU}, kill|hang|shoot|neck|off yourself|urself, kys
    kill|murder|hurt|stab|shoot|slaughter|kidnap ${YOUR} _ ${FAMILY}, gonna|ill|will kill|murder|stab him|her|them|everyone
    beat ${YOU}|him|her up|senseless|bloody|until, beat _ to death|pulp, beat ${YOU} to a pulp, beat the _ out of
    break|smash|bash|crack|snap|slit|cut|slash|rip|blow|kick|knock ${YOUR} _ legs|neck|face|skull|head|throat|bones|teeth|arms|jaw|brains|knees|fingers
    bullet|knife in|through|into ${THEIR}, burn|torch|bomb ${YOUR} _ house|home|car|shop|store|synagogue|school, burn ${YOU} alive
    set ${YOU}|${YOUR} _ on fire, blow|shoot up the|your|a|this|that _ school|synagogue|building|house|car|bus|mall|place|office|shul
    plant+|put|make|build a bomb, bomb the|your, pipe bomb+, hunt ${YOU} down, run ${YOU} over, know where ${YOU} live|sleep
    know where ${YOUR} ${FAMILY}, watch ${YOUR} back, ${YOUR} days are numbered, ${YOU_ARE} _ dead man|meat, youre dead
    ${YOU} are dead, ${YOU}|youre|youll _ gonna|will|should|must die, youre going to die, youll die, ${YOU} deserve to die|suffer
    hope|wish ${YOU}|${YOUR} _ die|dies|dead|rot|burn|choke|cancer|suffer, go die, drop dead, die in a fire, drink bleach
    jump off a bridge|cliff|roof|building, slit ${YOUR} wrists, better off dead, better off without ${YOU}, body bag+
    make ${YOU} suffer|bleed|disappear|regret, never find ${YOUR} body, sleep with one eye open, dig ${YOUR} _ grave
    wont live to see, pay _ or else, or _ leak|expose ${YOUR}, ${YOU} will regret being|ever, put ${YOU} in the|a hospital|ground|grave|coffin
    make ${YOU} pay for, ${YOU}|youll _ pay for this|that with, youll pay for this|that, youll be sorry, ${YOU} will be sorry, break every bone
    knock ${YOU} out, six feet under, catch ${YOU} alone, im|we|were coming for ${YOU}|${YOUR}, find ${YOU} and _ hurt|make|beat|end|finish
    shoot|kill|stab|murder everyone|everybody, shoot|kill them all, ${FAMILY} _ gets|get hurt, hope ${YOUR} _ ${FAMILY} _ die+|burn+|suffer+|rot+
    rip|tear ${YOU} apart|limb, skin|bury ${YOU} alive, beat ${YOU} so|till|black, ${YOU} wont|never _ walk again, ${YOUR} last day alive|on
    gun _ ${YOUR} head, bring+ a|my gun|knife to, something _ happen+ to ${YOUR} ${FAMILY}, ${YOU} _ end up dead, end ${YOUR} life, ${YOUR} _ life a living hell`,

  drugs: `
    cocaine, heroin, meth, methamphetamine+, amphetamine+, marijuana, marihuana, cannabis, hashish, ganja, kush, weed, thc
    mdma, ecstasy, lsd, ketamine, fentanyl, opium, ghb, dmt, pcp, shrooms, magic mushrooms, psilocybin, roofie+, narcotics
    xanax, oxycontin, oxy, oxys, percocet+, percs, adderall, vicodin, spliff+, bong, bongs, stoner+, crackhead+, junkie+
    ${SELLING} _ drugs|molly|edibles|dope|hash|acid|psychedelics, drug dealer+|deal+|dealing, telegrass
    smoke+ _ pot|crack|joint+|blunt+|hash|dope, roll+ a joint|blunt, snort+, get|getting|got high|stoned, so stoned
    gram+|line+|bag+|ounce+|kilo+ of coke|blow|crack|speed|hash|molly, acid tab+|trip+, drop+ acid, tab+ of acid
    crack pipe+|rocks, party pills|drugs, pop+|popping pills|molly, pills|painkillers _ no|without _ prescription
    selling|dealing pills|tabs|coke|crack|powder|bud, stuff|something to smoke|snort, get ${YOU} high, shoot+ up heroin|dope|together
    score _ pills|coke|crack, some molly|blow|dope|shrooms, do+ _ drugs, illegal|hard|party drugs, high as a kite, good high`,

  gambling: `
    casino*, gamble+, poker, blackjack, roulette, baccarat, jackpot+, bookie+, bookmaker+, sportsbook+, betting, wager+
    bet365, 1xbet, parlay+, slot machine+, online|play|playing slots, free spins|bets|bet|chips, texas holdem, craps
    place+ ${YOUR}|a|my bet+, sports|online bet+, bet now|big|online|money, bet _ on the|tonights _ game|match|horses|fight|race
    lottery|lotto ticket+|numbers, scratch cards, deposit bonus, spin _ win, double ${YOUR} money, high stakes game+|table+
    bet+ on the|a|tonights|football|sports|horses|red|black, best|great|boosted odds, bet ${YOUR}|all|everything _ salary|savings|paycheck|rent|money|on
    win big, fixed match+, dice|card game+ _ money|cash, play _ for real money|cash, lottery, lotto, bets`,
};

export const englishAllowed = `
  moby dick, cum laude, naked eye|truth, homo sapiens, weed killer+|out|control, weed the garden, pin prick, chink in|of
  fatty acid+|food+|fish|liver|meat, garden hoe, maine coon, shiitake, shittim, shittah, pissarro, niggard*, fukuoka
  shoot ${YOU} a|an, cut ${YOU} a|off|some, bomb shelter+, religious|spiritual ecstasy, life and|or death to, from death to
  ${YOU} _ guinea pig, beef jerk+, knee jerk, hook up with the
`;
