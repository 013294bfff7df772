from logline.taxonomy.tag import Tag


class Genre(Tag):
    ACTION = ("Action", "Fights, chases, shootouts and explosions.", "action-packed")
    ADVENTURE = ("Adventure", "A daring journey to faraway places.", "adventures")
    ANIMATION = (
        "Animation",
        "An animated cartoon.",
        "animated, cartoon, anime, claymation, stop motion",
    )
    COMEDY = ("Comedy", "A funny story played for laughs.", "comedies, sitcom")
    CRIME = ("Crime", "Criminals and the police who pursue them.", "criminal underworld")
    DOCUMENTARY = (
        "Documentary",
        "A documentary with interviews and archive footage.",
        "documentaries, docuseries",
    )
    DRAMA = ("Drama", "A serious story about people and their relationships.", "dramatic")
    FAMILY = (
        "Family",
        "A wholesome story for children and their parents.",
        "family-friendly, family movie, family film, family show, family night, whole family, "
        "with my family, with the family, with my kids, with the kids, with kids, with my "
        "children, for kids, for my kids, for children, kid-friendly, kids movie, kids film, kids "
        "show, children's",
    )
    FANTASY = ("Fantasy", "Magic, mythical creatures and enchanted worlds.", "fantastical")
    HISTORY = ("History", "A story of historical events and figures.", "historical")
    HORROR = ("Horror", "A frightening story of evil, monsters and death.", "horrors")
    KIDS = ("Kids", "A show for young children.", "preschool, for toddlers, for my toddler")
    MUSIC = ("Music", "Musicians, songs and performances.", "music film, music documentary")
    MYSTERY = ("Mystery", "A puzzling crime or secret is unraveled.", "mysteries")
    NEWS = ("News", "A news and current affairs program.", "news show, current affairs")
    REALITY = (
        "Reality",
        "Real people compete or live in front of cameras.",
        "reality show, reality tv, reality series, game show",
    )
    ROMANCE = ("Romance", "A love story.", "romances")
    SCIENCE_FICTION = (
        "Science Fiction",
        "Futuristic technology, space and aliens.",
        "sci-fi, scifi",
    )
    SOAP = ("Soap", "A soap opera of family and romantic intrigue.", "soap opera, telenovela")
    SPORT = ("Sport", "Athletes and competitions.", "sports movie, sports film")
    TALK = ("Talk", "A host interviews guests.", "talk show")
    THRILLER = ("Thriller", "Suspense, danger and intrigue.", "thrillers")
    WAR = ("War", "Soldiers and civilians in wartime.", "wartime")
    WESTERN = ("Western", "Cowboys and outlaws on the American frontier.", "westerns")
