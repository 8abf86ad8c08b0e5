def get_effect_kinds(turn):
    return [effect.kind for effect in turn.effects]


def get_impact(turn, kind):
    return next(effect.price_impact for effect in turn.effects if effect.kind == kind)
