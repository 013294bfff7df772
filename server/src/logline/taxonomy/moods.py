from logline.taxonomy.tag import Tag


class Mood(Tag):
    """How a title feels to watch."""

    COZY = (
        "cozy",
        "A gentle, warm and charming story with low stakes, kind neighbors, friendship, home, "
        "food and small pleasures.",
        "cosy, comfort, comforting, comfy, gentle, wholesome, relaxing, rainy day, rainy sunday, "
        "lazy sunday, low stakes, charming, chill, unwind, easy watch, easy to watch, after a "
        "long day",
    )
    TENSE = (
        "tense",
        "A suspenseful, gripping thriller of danger, pursuit, threat and a desperate race against "
        "time.",
        "suspense, suspenseful, gripping, intense, thrilling, nail-biting, edge of my seat, edge "
        "of your seat, nerve-racking, adrenaline",
    )
    MIND_BENDING = (
        "mind-bending",
        "A cerebral puzzle that questions reality, memory, identity and time, with illusions, "
        "paradoxes and twists.",
        "mind-blowing, trippy, cerebral, twisty, brainy, makes you think, makes me think, "
        "thought-provoking, mindfuck",
    )
    FEEL_GOOD = (
        "feel-good",
        "An uplifting, heartwarming comedy full of joy, friendship, optimism and a happy ending.",
        "heartwarming, uplifting, happy, cheerful, upbeat, lighthearted, light-hearted, joyful, "
        "cheer me up, happy ending, something light, something fun, happier",
    )
    ROMANTIC = (
        "romantic",
        "A love story in which two people meet, fall in love, and long to be together.",
        "love story, date night, swoony, falling in love, fall in love, passionate",
    )
    FUNNY = (
        "funny",
        "A hilarious comedy of jokes, silly mishaps, witty banter and absurd situations.",
        "hilarious, laugh, laughs, make me laugh, silly, goofy, witty, humorous, comedic, funnier",
    )
    SCARY = (
        "scary",
        "A terrifying horror story of dread, evil, hauntings, killers and things in the dark.",
        "frightening, terrifying, creepy, spooky, chilling, eerie, horrifying, scare me, jump "
        "scares, scarier",
    )
    TEARJERKER = (
        "tearjerker",
        "A heartbreaking, emotional drama of love, loss, illness, sacrifice and saying goodbye.",
        "sad, cry, make me cry, good cry, heartbreaking, emotional, moving, tragic, weepy, "
        "bittersweet, sadder",
    )
    EPIC = (
        "epic",
        "A sweeping, grand saga of empires, wars, heroes and long journeys, with vast landscapes "
        "and battles.",
        "sweeping, grand, saga, spectacle, spectacular, larger than life",
    )
    DARK = (
        "dark",
        "A bleak, gritty and disturbing story of violence, cruelty, obsession and moral decay.",
        "bleak, gritty, grim, disturbing, brutal, twisted, depressing, nihilistic, unsettling, "
        "darker",
    )
    INSPIRING = (
        "inspiring",
        "A determined person overcomes adversity, prejudice and long odds through courage and "
        "perseverance, and triumphs.",
        "inspirational, motivational, motivating, empowering, hopeful, triumphant, against all "
        "odds",
    )
    NOSTALGIC = (
        "nostalgic",
        "A fond look back at childhood, summers, youth, old friends and a bygone time.",
        "nostalgia, retro, throwback, good old days, childhood memories, wistful",
    )
