from logline.taxonomy.tag import Tag


class Vibe(Tag):
    """A trope or theme, more specific than a genre."""

    HEIST = (
        "heist",
        "A crew of thieves plans and carries out a robbery of a bank, vault, casino or jewels.",
        "robbery, bank robbery, caper, bank robber, jewel thief, bank job, holdup",
    )
    ONE_LAST_JOB = (
        "one last job",
        "A career criminal or retired professional is pulled back for one final job before "
        "getting out.",
        "last job, final job, one last score, out of retirement",
    )
    CON_ARTISTS = (
        "con artists",
        "Grifters swindle their marks with scams, false identities and elaborate cons.",
        "con artist, con man, scam, grifter, swindler, fraud, long con",
    )
    ORGANIZED_CRIME = (
        "organized crime",
        "Mobsters, gangs and crime families fight for power in the underworld.",
        "mafia, gangster, mob, mobster, yakuza, triad, crime family, crime boss",
    )
    DRUG_TRADE = (
        "drug trade",
        "Dealers, smugglers and cartels traffic drugs while narcotics agents hunt them.",
        "cartel, drug dealer, drug lord, drug trafficking, narcos, drug smuggling",
    )
    SERIAL_KILLER = (
        "serial killer",
        "A serial killer murders victim after victim while investigators hunt the psychopath.",
        "serial murder, serial murderer, criminal profiler",
    )
    WHODUNIT = (
        "whodunit",
        "A murder mystery in which a sleuth questions suspects and follows clues to unmask the "
        "killer.",
        "murder mystery, whodunnit, amateur sleuth, amateur detective",
    )
    DETECTIVE = (
        "detective",
        "A police detective or private investigator works a criminal case.",
        "police procedural, private eye, private detective, private investigator, police "
        "investigation, murder investigation, sleuth",
    )
    BUDDY_COP = (
        "buddy cop",
        "Two mismatched police partners bicker while they chase criminals.",
        "buddy cops, cop partners, mismatched cops",
    )
    NOIR = (
        "noir",
        "A cynical loner is drawn into a shadowy city of murder, corruption and a femme fatale.",
        "film noir, neo-noir, femme fatale, hardboiled",
    )
    CAT_AND_MOUSE = (
        "cat and mouse",
        "A hunter and a cunning adversary try to outwit each other in a deadly game.",
        "battle of wits, manhunt, cat-and-mouse game",
    )
    ON_THE_RUN = (
        "on the run",
        "A fugitive flees from the police or from killers across the country.",
        "fugitive, on the lam, wrongly accused, lovers on the run",
    )
    UNDERCOVER = (
        "undercover",
        "An agent or police officer infiltrates a criminal group under a false identity.",
        "undercover cop, undercover agent, infiltration, double life",
    )
    ESPIONAGE = (
        "espionage",
        "Spies and secret agents carry out covert missions for intelligence services.",
        "spy, spies, secret agent, cia, mi6, kgb, double agent",
    )
    ASSASSINS = (
        "assassins",
        "A professional hitman or assassin kills for hire and becomes a target.",
        "assassin, hitman, hit man, contract killer, hired killer",
    )
    REVENGE = (
        "revenge",
        "Someone who was wronged hunts down those responsible to take vengeance.",
        "vengeance, vigilante, payback, avenge, vendetta",
    )
    BETRAYAL = (
        "betrayal",
        "Trusted friends, partners or allies double-cross each other.",
        "double cross, traitor, backstabbing, treachery",
    )
    HOSTAGE = (
        "hostage",
        "People are kidnapped or held captive while others negotiate or attempt a rescue.",
        "kidnapping, kidnapped, abduction, ransom, held captive, hijacking, siege",
    )
    MISSING_PERSON = (
        "missing person",
        "Someone vanishes without a trace and others search for the truth of the disappearance.",
        "disappearance, missing child, missing girl, missing woman, vanished",
    )
    PRISON = (
        "prison",
        "Inmates endure life behind bars or plan an escape from jail.",
        "prison escape, prison break, jail, inmate, death row, prisoner",
    )
    COURTROOM = (
        "courtroom",
        "Lawyers argue a case before a judge and jury at a trial.",
        "courtroom drama, legal drama, lawyer, trial, attorney, legal thriller, court case",
    )
    CONSPIRACY = (
        "conspiracy",
        "Someone uncovers a secret plot and a cover-up by the government or a corporation.",
        "cover-up, paranoia, whistleblower, government conspiracy, conspiracy theory",
    )
    POLITICS = (
        "politics",
        "Politicians campaign, scheme and struggle for power in government.",
        "political, election, political intrigue, politician, white house, political drama",
    )
    JOURNALISM = (
        "journalism",
        "Reporters chase a story for a newspaper or a television newsroom.",
        "journalist, reporter, newspaper, newsroom, investigative journalism",
    )
    MONEY_AND_GREED = (
        "money and greed",
        "Ambitious people chase wealth and power in business and finance.",
        "greed, wall street, finance, corporate greed, capitalism, stock market, entrepreneur",
    )
    GAMBLING = (
        "gambling",
        "Gamblers risk everything on poker, bets and casino games.",
        "poker, casino, gambler, betting",
    )
    TRUE_STORY = (
        "true story",
        "The real life of a real person, based on actual events.",
        "based on a true story, based on true story, biopic, biography, real events, true events, "
        "biographical",
    )
    TRUE_CRIME = (
        "true crime",
        "A documentary or dramatization examines a real murder or criminal case.",
        "real crime, real murder case, crime documentary",
    )
    TIME_TRAVEL = (
        "time travel",
        "Someone travels to the past or the future and changes history.",
        "time machine, time traveler, time traveller, back in time, time paradox",
    )
    TIME_LOOP = (
        "time loop",
        "Someone relives the same day over and over, repeating it again and again.",
        "same day over and over, relives the same day, reliving the same day, repeating day, same "
        "day again and again, stuck in the same day",
    )
    ALTERNATE_REALITY = (
        "alternate reality",
        "Characters cross into a parallel universe, a simulation or a virtual world.",
        "parallel universe, multiverse, virtual reality, simulation, parallel world, alternate "
        "universe, simulated reality, alternate history",
    )
    SPACE = (
        "space",
        "Astronauts and starship crews travel through outer space to distant planets.",
        "outer space, space travel, astronaut, spaceship, space opera, spacecraft, space station, "
        "starship",
    )
    ALIENS = (
        "aliens",
        "Extraterrestrials visit, make contact with or invade the Earth.",
        "alien, alien invasion, extraterrestrial, first contact, ufo",
    )
    ROBOTS_AND_AI = (
        "robots and ai",
        "Robots, androids and artificial intelligence think, feel or turn on their makers.",
        "robot, android, artificial intelligence, ai, cyborg, mecha",
    )
    CYBERPUNK = (
        "cyberpunk",
        "Hackers and outlaws fight corporations with computers in a high-tech neon city.",
        "hacker, hacking, cyberspace, tech noir",
    )
    DYSTOPIA = (
        "dystopia",
        "People resist an oppressive totalitarian regime in a bleak future society.",
        "dystopian, totalitarian, totalitarianism, police state, dystopian future",
    )
    POST_APOCALYPTIC = (
        "post-apocalyptic",
        "Survivors roam the wasteland after the collapse of civilization.",
        "apocalypse, post-apocalypse, end of the world, wasteland, post-apocalyptic future",
    )
    MAD_SCIENCE = (
        "mad science",
        "A scientist's experiment or invention goes wrong with monstrous results.",
        "mad scientist, experiment gone wrong, genetic engineering, cloning, human experimentation",
    )
    OUTBREAK = (
        "outbreak",
        "A deadly virus spreads and doctors race to contain the epidemic.",
        "pandemic, virus, epidemic, plague, quarantine, contagion",
    )
    DISASTER = (
        "disaster",
        "People struggle to escape an earthquake, flood, fire, storm or other catastrophe.",
        "natural disaster, catastrophe, earthquake, tsunami, volcano, tornado, disaster movie",
    )
    SURVIVAL = (
        "survival",
        "Stranded people fight to stay alive in the wilderness, at sea or in a trap.",
        "stranded, castaway, wilderness survival, desert island, lost at sea, shipwreck",
    )
    DEADLY_GAME = (
        "deadly game",
        "Contestants are forced to play a game in which the losers die.",
        "death game, battle royale, survival game, fight to the death",
    )
    SUPERHEROES = (
        "superheroes",
        "A costumed hero with superpowers fights a supervillain to save the world.",
        "superhero, super hero, superpower, super power, supervillain, comic book",
    )
    MARTIAL_ARTS = (
        "martial arts",
        "A fighter trains under a master and duels with kung fu, karate or the sword.",
        "kung fu, karate, samurai, ninja, wuxia, martial artist",
    )
    MAGIC = (
        "magic",
        "Wizards and witches cast spells and study sorcery.",
        "wizard, witch, sorcery, sorcerer, witchcraft, spell, magic school",
    )
    FAIRY_TALE = (
        "fairy tale",
        "A princess, a prince and an enchanted curse in a storybook kingdom.",
        "fairytale, princess, fable, storybook, folk tale",
    )
    MYTHS_AND_LEGENDS = (
        "myths and legends",
        "Gods, demigods, dragons and legendary heroes of ancient mythology.",
        "mythology, myth, greek mythology, dragon, folklore, gods, king arthur",
    )
    QUEST = (
        "quest",
        "Companions journey through a fantasy world on a perilous mission to defeat evil.",
        "fantasy world, sword and sorcery, chosen one, high fantasy, epic journey, isekai",
    )
    TREASURE_HUNT = (
        "treasure hunt",
        "Adventurers follow a map through jungles and tombs to a lost treasure.",
        "treasure, treasure hunter, archaeologist, lost city, treasure map",
    )
    HIGH_SEAS = (
        "high seas",
        "Sailors and pirates voyage and fight aboard ships on the ocean.",
        "pirate, sailing, submarine, naval, sea voyage, seafaring",
    )
    MONSTERS = (
        "monsters",
        "A giant monster or a deadly creature attacks and devours people.",
        "monster, creature feature, kaiju, giant monster, dinosaur, shark, werewolf, creature",
    )
    VAMPIRES = (
        "vampires",
        "Immortal vampires drink blood and are stalked by vampire hunters.",
        "vampire, dracula, bloodsucker, vampire hunter",
    )
    ZOMBIES = (
        "zombies",
        "The undead rise and hordes of flesh-eating zombies attack the survivors.",
        "zombie, undead, living dead, zombie apocalypse",
    )
    GHOSTS = (
        "ghosts",
        "The spirits of the dead haunt a house and the people who live there.",
        "ghost, haunted house, haunting, haunted, paranormal, poltergeist, ghost story",
    )
    DEMONS_AND_THE_OCCULT = (
        "demons and the occult",
        "A demon possesses the innocent, and priests confront satanic rituals and curses.",
        "possession, exorcism, demon, occult, demonic possession, devil, satanic, satanism",
    )
    CULTS = (
        "cults",
        "A sinister sect and its charismatic leader draw outsiders into their rituals.",
        "sect, cult leader, folk horror, religious cult",
    )
    SLASHER = (
        "slasher",
        "A masked killer stalks and murders a group of young people one by one.",
        "masked killer, final girl, killing spree, slasher film",
    )
    OBSESSION = (
        "obsession",
        "A fixation on a person or a goal turns dangerous and consuming.",
        "stalker, obsessed, stalking, obsessive love, fixation",
    )
    PLOT_TWIST = (
        "plot twist",
        "Nothing is what it seems, and a shocking revelation overturns the story.",
        "twist ending, surprise ending, unreliable narrator, big twist",
    )
    MEMORY_LOSS = (
        "memory loss",
        "Someone with amnesia tries to piece together a forgotten identity and past.",
        "amnesia, lost memory, dementia, alzheimer's, erased memory",
    )
    SURREAL = (
        "surreal",
        "Dreamlike, bizarre images and hallucinations blur fantasy and reality.",
        "surrealism, dreamlike, bizarre, weird, hallucination, psychedelic, absurdist",
    )
    COMING_OF_AGE = (
        "coming of age",
        "A young person grows up through first love, friendship and the loss of innocence.",
        "growing up, adolescence, loss of innocence, teenage years",
    )
    HIGH_SCHOOL = (
        "high school",
        "Teenage students deal with classes, cliques, crushes and the prom.",
        "teen, teen movie, prom, teen comedy, teen drama, high school student",
    )
    COLLEGE = (
        "college",
        "University students party, study and find themselves on campus.",
        "university, campus, fraternity, sorority, college student",
    )
    MENTOR = (
        "mentor",
        "A teacher or coach guides a student and changes a life.",
        "teacher, mentorship, teacher student relationship, master and apprentice",
    )
    FRIENDSHIP = (
        "friendship",
        "Close or unlikely friends stand by each other through hard times.",
        "best friends, unlikely friendship, buddy comedy, female friendship, bromance, group of "
        "friends",
    )
    FOUND_FAMILY = (
        "found family",
        "Misfits and strangers come together and become a family to each other.",
        "chosen family, misfits, surrogate family, ragtag group",
    )
    DYSFUNCTIONAL_FAMILY = (
        "dysfunctional family",
        "Quarreling relatives confront old resentments and family secrets.",
        "family drama, family secrets, sibling rivalry, family conflict, family reunion",
    )
    PARENTHOOD = (
        "parenthood",
        "A mother or father raises a child and struggles with the bond between them.",
        "father and son, mother and daughter, father and daughter, mother and son, single mother, "
        "single father, pregnancy, motherhood, fatherhood, parenting",
    )
    MARRIAGE_IN_CRISIS = (
        "marriage in crisis",
        "A husband and wife drift apart through an affair, quarrels or divorce.",
        "divorce, infidelity, adultery, affair, failing marriage, marital problems, extramarital "
        "affair",
    )
    ROM_COM = (
        "rom-com",
        "Two people meet cute, stumble through comic misunderstandings and fall in love.",
        "romantic comedy, romcom, meet cute, fake dating, screwball comedy",
    )
    ENEMIES_TO_LOVERS = (
        "enemies to lovers",
        "Two rivals who cannot stand each other bicker until they fall in love.",
        "rivals to lovers, opposites attract, love-hate relationship",
    )
    FORBIDDEN_LOVE = (
        "forbidden love",
        "Lovers are kept apart by family, class, law or society.",
        "star-crossed lovers, doomed love, secret love, doomed romance, forbidden romance",
    )
    LOVE_TRIANGLE = (
        "love triangle",
        "Someone is torn between two lovers who compete for the same heart.",
        "romantic rivalry, torn between two lovers",
    )
    SLOW_BURN_ROMANCE = (
        "slow-burn romance",
        "Two people grow closer through quiet conversation, restraint and longing.",
        "slow burn love, yearning, longing, pining, unrequited love, friends to lovers",
    )
    WEDDINGS = (
        "weddings",
        "A bride and groom and their families head toward a chaotic wedding.",
        "wedding, bride, bridesmaid, engagement, getting married",
    )
    QUEER_STORIES = (
        "queer stories",
        "Gay, lesbian, bisexual and transgender people find love and identity.",
        "lgbt, lgbtq, gay, lesbian, queer, transgender, coming out",
    )
    GRIEF = (
        "grief",
        "Someone mourns the death of a loved one and learns to live with the loss.",
        "mourning, bereavement, loss of loved one, grieving, widow, widower",
    )
    ILLNESS = (
        "illness",
        "A patient and a family face a serious disease or disability.",
        "cancer, terminal illness, disability, dying, disease",
    )
    MENTAL_HEALTH = (
        "mental health",
        "Someone lives with depression, trauma or a psychiatric disorder.",
        "mental illness, depression, schizophrenia, psychiatric hospital, madness, ptsd, "
        "insanity, therapy",
    )
    ADDICTION = (
        "addiction",
        "An addict or alcoholic spirals downward and struggles toward recovery.",
        "alcoholism, drug addiction, alcoholic, rehab, heroin, drug abuse",
    )
    LONELINESS = (
        "loneliness",
        "An isolated, solitary person longs for human connection.",
        "lonely, isolation, solitude, alienation, loner",
    )
    REDEMPTION = (
        "redemption",
        "A flawed person with a guilty past seeks forgiveness and a second chance.",
        "second chance, atonement, forgiveness, starting over",
    )
    UNDERDOG = (
        "underdog",
        "An outsider whom nobody believes in trains hard and beats the favorite.",
        "rags to riches, comeback, long shot, against the odds",
    )
    SPORTS = (
        "sports",
        "Athletes and their coach train and compete for the championship.",
        "sport, boxing, football, baseball, basketball, soccer, athlete, wrestling, olympics, "
        "hockey",
    )
    CARS_AND_RACING = (
        "cars and racing",
        "Drivers race fast cars on the track or through the streets.",
        "car race, racing, street racing, car chase, formula one, getaway driver, race car",
    )
    MUSICIANS = (
        "musicians",
        "A singer or band writes songs, performs and chases fame in music.",
        "musician, rock band, singer, rock and roll, jazz, hip-hop, concert, rock star, composer",
    )
    SONG_AND_DANCE = (
        "song and dance",
        "Characters sing and dance through musical numbers on stage and off.",
        "musical, dance, dancing, ballet, broadway, dancer",
    )
    SHOW_BUSINESS = (
        "show business",
        "Actors, directors and comedians make movies, theater and television.",
        "hollywood, filmmaking, showbiz, movie business, stand-up comedy, film industry, movie "
        "star",
    )
    ARTISTS_AND_WRITERS = (
        "artists and writers",
        "A painter, poet or novelist struggles to create.",
        "artist, painter, writer, novelist, poet, painting, author",
    )
    FOOD = (
        "food",
        "Chefs and cooks prepare meals in a restaurant kitchen.",
        "cooking, chef, restaurant, baking, cuisine, bakery",
    )
    WORKPLACE = (
        "workplace",
        "Coworkers put up with their boss and each other at the office.",
        "office, coworkers, workplace comedy, office politics, office life",
    )
    HOSPITAL = (
        "hospital",
        "Doctors, surgeons and nurses treat patients in a hospital.",
        "medical drama, doctor, surgeon, nurse, medical, emergency room",
    )
    SMALL_TOWN = (
        "small town",
        "Everyone knows everyone in a small town or rural village.",
        "village, rural, village life, countryside, small town life",
    )
    ROAD_TRIP = (
        "road trip",
        "Travelers drive across the country and are changed by the journey.",
        "road movie, cross-country trip, hitchhiking, on the road",
    )
    FISH_OUT_OF_WATER = (
        "fish out of water",
        "A newcomer fumbles through an unfamiliar place and culture.",
        "culture clash, culture shock, stranger in a strange land",
    )
    IMMIGRANTS = (
        "immigrants",
        "Immigrants and refugees leave home to build a life in a new country.",
        "immigrant, immigration, refugee, migrant, diaspora",
    )
    RACE_AND_JUSTICE = (
        "race and justice",
        "People confront racism, slavery and segregation and fight for their rights.",
        "racism, civil rights, slavery, segregation, apartheid, discrimination",
    )
    CLASS_DIVIDE = (
        "class divide",
        "The rich and the poor collide over money, status and inequality.",
        "social class, class differences, poverty, eat the rich, inequality, working class, class "
        "struggle",
    )
    REBELLION = (
        "rebellion",
        "Rebels rise up against an occupier or tyrant and fight for freedom.",
        "revolution, resistance, uprising, freedom fighter, revolt",
    )
    FAITH = (
        "faith",
        "A priest, nun or believer wrestles with God, religion and doubt.",
        "religion, religious, priest, christianity, bible, spirituality, nun",
    )
    SOLDIERS = (
        "soldiers",
        "Soldiers endure combat and its aftermath on the front line of a war.",
        "combat, military, army, battlefield, vietnam war, anti-war, world war i, special forces",
    )
    WORLD_WAR_II = (
        "world war ii",
        "People fight and survive during the Second World War against Nazi Germany and Japan.",
        "wwii, ww2, world war 2, world war two, second world war, nazi, holocaust",
    )
    ROYALTY = (
        "royalty",
        "Kings, queens and courtiers scheme for the throne.",
        "royal family, monarchy, palace intrigue, royal court, king, queen, emperor",
    )
    SWORDS_AND_EMPIRES = (
        "swords and empires",
        "Knights, gladiators and warriors clash in the ancient and medieval world.",
        "medieval, ancient rome, knight, gladiator, viking, middle ages, sword and sandal",
    )
    PERIOD_DRAMA = (
        "period drama",
        "Love, manners and duty among the gentry and their servants in a past century.",
        "costume drama, period piece, victorian, regency, 19th century, 18th century",
    )
    WILD_WEST = (
        "wild west",
        "Cowboys, outlaws and sheriffs face off with guns on the frontier.",
        "cowboy, gunslinger, outlaw, old west, frontier, spaghetti western, gunfighter",
    )
    ANIMALS = (
        "animals",
        "A dog, horse or other animal has an adventure and bonds with people.",
        "dog, talking animals, pet, horse, cat, animal, talking animal",
    )
    NATURE = (
        "nature",
        "A documentary explores wildlife, oceans and the natural world.",
        "wildlife, nature documentary, natural world, environment, planet earth",
    )
    CHRISTMAS = (
        "christmas",
        "Family and friends celebrate the Christmas holidays with Santa, snow and gifts.",
        "xmas, santa, santa claus, holiday season, festive, christmas eve",
    )
    DARK_COMEDY = (
        "dark comedy",
        "Death, crime and misery are played for morbid laughs.",
        "black comedy, dark humor, gallows humor, black humor",
    )
    SATIRE = (
        "satire",
        "A biting comedy ridicules society, politics and the media.",
        "satirical, social satire, political satire, social commentary",
    )
    PARODY = (
        "parody",
        "A spoof mocks the clichés of a genre with gags and slapstick.",
        "spoof, mockumentary, slapstick, send-up",
    )
    SLICE_OF_LIFE = (
        "slice of life",
        "Ordinary people go through the quiet moments of everyday life.",
        "everyday life, daily life, ordinary life",
    )
